import { type ChildProcess, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { S3mini } from "s3mini";

import { endProcess, eventually, freePorts, runProgram } from "./processes";
import { exclusively } from "../../dev/exclusively";
import { CACHE_DIR } from "../../dev/paths";
import { findProgram } from "../../dev/setup/programs.mjs";

const PORT_FLAGS = ["s3", "master", "volume", "filer"].flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);

export type ObjectStore = {
  /** The settings that name its empty bucket. */
  settings: { S3_URL: string; S3_ACCESS_KEY_ID: string; S3_SECRET_ACCESS_KEY: string };
  crash(): Promise<void>;
  restart(): Promise<void>;
  /** Also removes the data. */
  stop(): Promise<void>;
};

/** From the PATH, or else from conda-forge. Undefined where micromamba cannot install it. */
export async function findSeaweedFs(): Promise<string | undefined> {
  const prefix = path.join(CACHE_DIR, "seaweedfs");
  const find = () => findProgram("weed") ?? findProgram(path.join(prefix, "bin/weed"));
  const args = ["create", "--yes", "--prefix", prefix, "--channel", "conda-forge", "seaweedfs"];
  const install = () => runProgram("micromamba", args, { timeout: 180_000 }).then(find, find);
  return exclusively("seaweedfs", async () => find() ?? install());
}

/** A new S3-compatible store on loopback ports, with its data in a temporary folder. */
export async function startSeaweedFs(program: string): Promise<ObjectStore> {
  const dir = await mkdtemp(path.join(tmpdir(), "sidejudge-seaweedfs-"));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: "test", credentials: [{ accessKey, secretKey }], actions: ["Admin"] };
  await writeFile(path.join(dir, "s3.json"), JSON.stringify({ identities: [identity] }));

  const ports = await freePorts(PORT_FLAGS.length);
  const args = [
    ...["-logtostderr", "server", `-dir=${dir}`, "-ip=127.0.0.1", "-ip.bind=127.0.0.1"],
    ...["-master.telemetry=false", "-master.volumeSizeLimitMB=256", "-volume.max=50"],
    ...["-s3", "-s3.config=s3.json", "-s3.port.iceberg=0"],
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const endpoint = `http://127.0.0.1:${ports[0]}/sidejudge`;
  const bucket = new S3mini({ endpoint, accessKeyId: accessKey, secretAccessKey: secretKey });
  let server: ChildProcess;

  async function restart(): Promise<void> {
    server = spawn(program, args, { cwd: dir, stdio: "ignore" });
    await eventually(async () => (await bucket.bucketExists()) || bucket.createBucket());
    await eventually(() => bucket.putObject("ready", "yes"));
    await bucket.deleteObject("ready");
  }
  async function crash(): Promise<void> {
    await endProcess(server, "SIGKILL");
  }

  await restart();
  return {
    settings: { S3_URL: endpoint, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    crash,
    restart,
    stop: () => crash().then(() => rm(dir, { recursive: true })),
  };
}
