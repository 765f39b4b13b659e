import { startApiServer } from "../api-server";
import { readConfig } from "../config";
import { runUntilStopped, startJobs, type StartService } from "./lifecycle";
import { appointmentSchema, changeModerator } from "../features/account/moderators";
import { acceptCommands } from "../services/control-socket";

const startControl: StartService = async ({ config, db, log }) => ({
  stop: await acceptCommands(config.DATA_DIR, log, (command) =>
    changeModerator(db, appointmentSchema.parse(command)),
  ),
});

const startApi: StartService = async (ctx, pool) => {
  const { url, close } = await startApiServer(ctx, pool);
  console.log(`Sidejudge is running at ${url}/app/`);
  return { stop: close };
};

export function runServe({ worker }: { worker: boolean }): Promise<void> {
  const config = readConfig(process.env);
  return runUntilStopped(config, [
    ...(config.DATABASE_URL ? [] : [startControl]),
    ...(worker ? [startJobs] : []),
    startApi,
  ]);
}
