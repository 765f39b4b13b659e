// What `npm run dev` restarts on a change. The judge's worker and the migrations come from dist/.
import { buildServer } from "./build/server";

await buildServer();
await import("../server/src/cli");
