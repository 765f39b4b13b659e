import { run } from "./ffmpeg";
import { OperatorError } from "../../operator-error";

const NEEDED =
  "Sidejudge needs ffmpeg 5.1 or newer, with ffprobe, on the PATH. Install it with " +
  "`sudo apt-get install ffmpeg` or `brew install ffmpeg`, or from https://ffmpeg.org/download.html.";

/** What ffmpeg 5.1 came with. A build from git is named after a commit, but its libraries count on. */
const OLDEST_LIBAVFORMAT = { major: 59, minor: 27 };

function isTooOld(about: string): boolean {
  const library = /^libavformat +(\d+)\. *(\d+)/m.exec(about);
  if (!library) return false;
  const { major, minor } = OLDEST_LIBAVFORMAT;
  return (Number(library[1]) - major || Number(library[2]) - minor) < 0;
}

async function requireProgram(program: "ffmpeg" | "ffprobe"): Promise<void> {
  const { lines } = await run(program, ["-version"]).catch((error: unknown) => {
    throw OperatorError.from(error, `${NEEDED} Cannot run ${program}`);
  });
  const about = lines.join("\n");
  if (!isTooOld(about)) return;
  throw new OperatorError(`${NEEDED} This ${program} is ${/version (\S+)/.exec(about)?.[1]}.`);
}

/** Fails, saying how to install them, unless both programs run and are new enough. */
export async function requireFfmpeg(): Promise<void> {
  await Promise.all([requireProgram("ffmpeg"), requireProgram("ffprobe")]);
}
