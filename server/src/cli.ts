#!/usr/bin/env node
import { Command } from "commander";

import { judgeCommand } from "./commands/judge";
import { OperatorError } from "./operator-error";
import { VERSION } from "./version";

// The server's commands load their code when they run, so that `judge` starts without it.

const program = new Command("sidejudge")
  .description("The Sidejudge server. Settings are environment variables: see docs/operations.md.")
  .version(VERSION);

program
  .command("serve")
  .description("serve the API and the web app, and run the jobs")
  .option("--no-worker", "leave the jobs to `sidejudge worker`")
  .action(async (options: { worker: boolean }) =>
    (await import("./commands/serve")).runServe(options),
  );

program
  .command("worker")
  .description("run analyses and other jobs only")
  .action(async () => (await import("./commands/worker")).runWorker());

program
  .command("moderator")
  .description("make an account a moderator")
  .argument("<email>", "the account's address")
  .option("--remove", "take the role away instead")
  .action(async (email: string, { remove }: { remove?: boolean }) =>
    (await import("./commands/moderator")).runModerator({ email, isModerator: !remove }),
  );

program
  .command("move-data")
  .description("copy the embedded database to DATABASE_URL, and the files to S3_URL if that is set")
  .action(async () => (await import("./commands/move-data")).runMoveData());

program.addCommand(judgeCommand);

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
