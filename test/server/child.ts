// Runs a test server for the process that forked this one, and answers each message with an athlete.
import { startTestServer, tinyVideo } from ".";

const [server, video] = await Promise.all([startTestServer(), tinyVideo()]);

process.on("message", async () => process.send?.(await server.athlete()));
process.on("disconnect", () => void server.close());
process.send?.({ url: server.url, video: video.toString("base64") });
