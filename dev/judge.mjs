// npm runs a script in the project's root, but a clip's path starts where the command was typed.
process.chdir(process.env.INIT_CWD ?? ".");
await import(new URL("../dist/server/cli.js", import.meta.url).href);
