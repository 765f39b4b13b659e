import type { Logger } from "pino";

import type { Config } from "./config";
import type { Database } from "./db/types";
import type { VideoJudge } from "./services/judging";
import type { Limiter } from "./services/limiter";
import type { Mailer } from "./services/mail";
import type { MediaSigner } from "./services/media-signer";
import type { Storage } from "./services/storage/storage";
import type { Tokens } from "./services/tokens";

/** All that routes and jobs may use. It holds no state that another process would need. */
export type Context = {
  config: Config;
  db: Database;
  storage: Storage;
  /** Null without SMTP settings. */
  mailer: Mailer | null;
  limiter: Limiter;
  tokens: Tokens;
  media: MediaSigner;
  judge: VideoJudge;
  log: Logger;
  now: () => Date;
};
