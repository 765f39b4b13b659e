import { startPostgres } from "../services/postgres";

export async function setup(): Promise<() => Promise<void>> {
  const postgres = await startPostgres({ fsync: "off", max_connections: "400" });
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}
