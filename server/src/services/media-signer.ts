import { createHmac, timingSafeEqual } from "node:crypto";

/** A URL stays the same for one window, so that it can be cached, and works through the next. */
const WINDOW_S = 30 * 60;
export const URL_LIFETIME_S = 2 * WINDOW_S;

export type MediaSigner = {
  /** The path at which this viewer can read a stored file for a while. No key gives no path. */
  url(key: string | null, viewerId: string): string | null;
  /** What a path's two parts stand for; null where they are forged or have expired. */
  verify(segment: string, token: string): { key: string; viewerId: string } | null;
};

export function createMediaSigner(secret: string, now: () => Date): MediaSigner {
  function token(segment: string, viewerId: string, expiresS: number): string {
    const claim = `${viewerId}.${expiresS}`;
    const mac = createHmac("sha256", secret).update(`media ${claim} ${segment}`);
    return `${claim}.${mac.digest("base64url")}`;
  }

  return {
    url(key, viewerId) {
      if (key === null) return null;
      // Proxies rewrite or refuse an encoded slash.
      const segment = key.replaceAll("/", "~");
      const expiresS = Math.floor(now().getTime() / 1000 / WINDOW_S) * WINDOW_S + URL_LIFETIME_S;
      return `/media/${segment}?token=${token(segment, viewerId, expiresS)}`;
    },
    verify(segment, given) {
      const [viewerId = "", expires] = given.split(".");
      const expiresS = Number(expires);
      const expected = Buffer.from(token(segment, viewerId, expiresS));
      const actual = Buffer.from(given);
      const genuine = actual.length === expected.length && timingSafeEqual(actual, expected);
      if (!genuine || expiresS * 1000 <= now().getTime()) return null;
      return { key: segment.replaceAll("~", "/"), viewerId };
    },
  };
}
