// Runs a test server for the process that forked this one, and answers its requests.
import { startTestServer, tinyVideo } from ".";

const [server, video] = await Promise.all([startTestServer(), tinyVideo()]);

const ANSWERS = {
  athlete: () => server.athlete(),
  postedLift: async () => server.scoredLift(await server.athlete()),
  lastMail: async () => server.mailbox.at(-1)?.text,
};

process.on("message", async (name: keyof typeof ANSWERS) => process.send?.(await ANSWERS[name]()));
process.on("disconnect", () => void server.close().then(() => process.exit()));
process.send?.({ url: server.url, video: video.toString("base64") });
