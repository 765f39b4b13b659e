import { subtle } from "node:crypto";

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export function digest(algorithm: string, data: Uint8Array): Promise<ArrayBuffer> {
  return subtle.digest(algorithm, data);
}
