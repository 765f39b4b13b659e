// The server and the app with reload, beside a mailbox and demo data.
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { copyWasm } from "./build/web";
import { seedDemo } from "./demo";
import { startExpo } from "./expo";
import { startMailbox } from "./mailbox";
import { CACHE_DIR, inProject } from "./paths";
import { runCommand } from "../test/server/process";
import { endProcess, eventually } from "../test/services/processes";

const { HOST = "127.0.0.1", PORT = "3000", APP_PORT = "8081", PATH = "" } = process.env;
const apiUrl = `http://${HOST === "0.0.0.0" ? "127.0.0.1" : HOST}:${PORT}`;
const appUrl = `http://localhost:${APP_PORT}`;

const mailbox = await startMailbox();
// No other setting is passed on, so that the test logins cannot reach a real database.
const settings = {
  HOST,
  PORT,
  PATH,
  PUBLIC_URL: appUrl,
  SMTP_URL: mailbox.smtpUrl,
  DATA_DIR: path.join(CACHE_DIR, "dev-data"),
  LOG_LEVEL: "warn",
};

const watch = ["watch", "--clear-screen=false", inProject("dev/serve.ts"), "serve"];
const server = spawn("tsx", watch, { env: settings, stdio: ["ignore", "inherit", "inherit"] });
try {
  await Promise.all([copyWasm(), eventually(() => fetch(`${apiUrl}/health`))]);
  console.log(`\nThe app with reload: ${appUrl}/app/\nThe mailbox: ${mailbox.pageUrl}\n`);
  seedDemo(apiUrl, (email) => runCommand(["moderator", email], settings)).catch(console.error);

  const EXPO_PUBLIC_API_URL = process.env.EXPO_PUBLIC_API_URL ?? apiUrl;
  await once(
    startExpo(["start", "--dev-client", "--port", APP_PORT], { EXPO_PUBLIC_API_URL }),
    "exit",
  );
} finally {
  await Promise.all([endProcess(server, "SIGTERM"), mailbox.close()]);
}
