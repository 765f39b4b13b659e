// Usage: npm run build [-- server | web]
import { Argument, program } from "commander";

import { buildServer } from "./server";
import { buildWeb } from "./web";

const [part] = program.addArgument(new Argument("[part]").choices(["server", "web"])).parse().args;

if (part !== "web") await buildServer();
if (part !== "server") await buildWeb();
