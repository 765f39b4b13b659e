import { type ChildProcess, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { realpathSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { Client } from "pg";

import { endProcess, eventually, freePorts, runProgram } from "./processes";
import { findProgram } from "../../dev/setup/programs.mjs";

/** PostgreSQL refuses to run as root. */
const RUN_AS = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : null;

export type Postgres = {
  /** Of the `postgres` database, as its superuser. */
  url: string;
  /** Ends the server without a checkpoint, as a crash would. */
  crash(): Promise<void>;
  restart(): Promise<void>;
  /** Also removes the data. */
  stop(): Promise<void>;
};

export function postgresProgram(name: string): string {
  const initdb = findProgram("postgresql");
  if (!initdb) throw new Error("PostgreSQL is not installed. `npm test` installs it.");
  return path.join(path.dirname(realpathSync(initdb)), name);
}

export async function queryOnce<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  return (await client.query<Row>(text).finally(() => client.end())).rows;
}

/** Makes an empty database beside the one at `url`, and gives its address. */
export async function createDatabase(url: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await queryOnce(url, `create database ${name}`);
  return new URL(name, url).href;
}

/** A new PostgreSQL server on a loopback port, with its data in a temporary folder. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const dir = await mkdtemp(path.join(tmpdir(), "sidejudge-postgres-"));
  if (RUN_AS) await chown(dir, RUN_AS.uid, RUN_AS.gid);
  const options = { ...RUN_AS, cwd: dir, env: { ...process.env, LC_ALL: "C" } };
  const locale = process.platform === "linux" ? "C.UTF-8" : "en_US.UTF-8";
  const initArgs = ["-D", dir, "-U", "postgres", "--auth=trust", "--no-sync", `--locale=${locale}`];
  await runProgram(postgresProgram("initdb"), initArgs, options);

  const [port] = await freePorts(1);
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const all = { listen_addresses: "127.0.0.1", port, unix_socket_directories: "", ...settings };
  const args = ["-D", dir, ...Object.entries(all).flatMap((pair) => ["-c", pair.join("=")])];
  let server: ChildProcess;

  async function restart(): Promise<void> {
    server = spawn(postgresProgram("postgres"), args, { ...options, stdio: "ignore" });
    await eventually(() => queryOnce(url, "select 1"));
  }
  async function crash(): Promise<void> {
    await endProcess(server, "SIGQUIT");
  }

  await restart();
  return { url, crash, restart, stop: () => crash().then(() => rm(dir, { recursive: true })) };
}
