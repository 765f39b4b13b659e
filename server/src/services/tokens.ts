import { subtle } from "node:crypto";

import { errors, jwtVerify, SignJWT } from "jose";

export const TOKEN_LIFETIME_S = { access: 15 * 60, refresh: 180 * 24 * 3600 };
type TokenUse = keyof typeof TOKEN_LIFETIME_S;

/** A token only names a sign-in. Whether that still stands is read from the database each time. */
type TokenClaims = { sessionId: string; generation: number };

export type Tokens = {
  sign(use: TokenUse, claims: TokenClaims): Promise<string>;
  /** Null for a token that is forged, expired or made for the other use. */
  verify(use: TokenUse, token: string): Promise<TokenClaims | null>;
};

export async function createTokens(secret: string, now: () => Date): Promise<Tokens> {
  const key = await subtle.importKey(
    "raw",
    Buffer.from(secret),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );

  return {
    sign: (use, claims) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: "HS256" })
        .setAudience(use)
        .setExpirationTime(new Date(now().getTime() + TOKEN_LIFETIME_S[use] * 1000))
        .sign(key),
    async verify(use, token) {
      try {
        const expected = { algorithms: ["HS256"], audience: use, currentDate: now() };
        return (await jwtVerify<TokenClaims>(token, key, expected)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
