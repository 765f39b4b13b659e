import { type Config, readConfig } from "../config";
import { requireEmbeddedDatabase } from "../db/embedded/open";
import { type Appointment, changeModerator } from "../features/account/moderators";
import { openDatabase } from "../resources";
import { sendCommand } from "../services/control-socket";
import { createLogger } from "../services/log";

async function changeInDatabase(config: Config, appointment: Appointment): Promise<string> {
  if (!config.DATABASE_URL) requireEmbeddedDatabase(config.DATA_DIR);
  const connection = await openDatabase(config, createLogger(config.LOG_LEVEL));
  return changeModerator(connection.db, appointment).finally(() => connection.close());
}

export async function runModerator(appointment: Appointment): Promise<void> {
  const config = readConfig(process.env);
  const fromServer = config.DATABASE_URL ? null : await sendCommand(config.DATA_DIR, appointment);
  console.log(fromServer ?? (await changeInDatabase(config, appointment)));
}
