import type { Logger } from "pino";

import type { Config } from "./config";
import type { Connection } from "./db/connection";
import type { Database } from "./db/types";
import type { VideoJudge } from "./services/judging";
import { createLimiter, type Limiter } from "./services/limiter";
import type { Mailer } from "./services/mail";
import { createMediaSigner, type MediaSigner } from "./services/media-signer";
import type { Storage } from "./services/storage/storage";
import { createTokens, type Tokens } from "./services/tokens";

/** The world outside the process. */
type Surroundings = {
  config: Config;
  storage: Storage;
  /** Null without SMTP settings. */
  mailer: Mailer | null;
  judge: VideoJudge;
  log: Logger;
  now: () => Date;
};

/** All that routes and jobs may use. It holds no state that another process would need. */
export type Context = Surroundings & {
  db: Database;
  limiter: Limiter;
  tokens: Tokens;
  media: MediaSigner;
};

export async function createContext(
  { db, pool }: Connection,
  secret: string,
  surroundings: Surroundings,
): Promise<Context> {
  return {
    ...surroundings,
    db,
    limiter: createLimiter(pool),
    tokens: await createTokens(secret, surroundings.now),
    media: createMediaSigner(secret, surroundings.now),
  };
}
