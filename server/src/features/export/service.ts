import { Readable } from "node:stream";

import type { User } from "@sidejudge/core";

import { liftsAsCsv } from "./lifts-csv";
import { ownLifts, ownLists } from "./sources";
import type { Context } from "../../context";
import type { FileReply, Viewer } from "../../http/route";
import { readUser } from "../account/user";

async function* accountAsJson(
  account: User,
  lists: Record<string, AsyncIterable<unknown>>,
): AsyncGenerator<string> {
  yield `{"account":${JSON.stringify(account)}`;
  for (const [name, items] of Object.entries(lists)) {
    yield `,\n${JSON.stringify(name)}:[`;
    let separator = "\n";
    for await (const item of items) {
      yield separator + JSON.stringify(item);
      separator = ",\n";
    }
    yield "]";
  }
  yield "}\n";
}

export async function exportAccount(ctx: Context, viewer: Viewer): Promise<FileReply> {
  await ctx.limiter.consume("export", viewer.id);
  const json = accountAsJson(await readUser(ctx, viewer.id), ownLists(ctx, viewer));
  return { body: Readable.from(json), filename: "sidejudge-export.json" };
}

export async function exportLifts(ctx: Context, viewer: Viewer): Promise<FileReply> {
  await ctx.limiter.consume("export", viewer.id);
  return {
    body: Readable.from(liftsAsCsv(ownLifts(ctx, viewer))),
    filename: "sidejudge-lifts.csv",
  };
}
