import { Pool } from "pg";
import type { Logger } from "pino";

import { OperatorError } from "../operator-error";
import { type Connection, connectionOver } from "./connection";

export async function openPostgres(url: string, size: number, log: Logger): Promise<Connection> {
  const pool = new Pool({
    connectionString: url,
    max: size,
    application_name: "sidejudge",
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    connectionTimeoutMillis: 10_000,
    // The timeout frees the locks of a machine that vanished in mid-transaction. Compiling a query
    // takes longer than running any of ours.
    onConnect: (client) =>
      client.query("set idle_in_transaction_session_timeout = '60s'; set jit = off"),
  });
  // Without both listeners a dropped connection would end the process.
  pool.on("error", (err) => log.debug({ err }, "Dropped an idle database connection"));
  pool.on("connect", (client) =>
    client.on("error", (err) => log.warn({ err }, "Lost a database connection")),
  );

  try {
    const { rows } = await pool.query<{ server_encoding: string }>("show server_encoding");
    const encoding = rows[0]?.server_encoding;
    if (encoding !== "UTF8") throw new Error(`its encoding is ${encoding}, and must be UTF8.`);
  } catch (error) {
    await pool.end();
    throw OperatorError.from(error, "Cannot use the database at DATABASE_URL");
  }
  return connectionOver(pool, () => pool.end());
}
