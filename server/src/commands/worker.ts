import { readConfig } from "../config";
import { OperatorError } from "../operator-error";
import { runUntilStopped, startJobs, type StartService } from "./lifecycle";

const startAndAnnounce: StartService = async (ctx, pool) => {
  const jobs = await startJobs(ctx, pool);
  console.log("The Sidejudge worker is waiting for jobs.");
  return jobs;
};

export async function runWorker(): Promise<void> {
  const config = readConfig(process.env);
  if (!config.DATABASE_URL) {
    throw new OperatorError(
      "A separate worker needs DATABASE_URL. Without it, `sidejudge serve` runs the jobs itself.",
    );
  }
  await runUntilStopped(config, [startAndAnnounce]);
}
