import type { LiftComment, LiftSummary, Page } from "@sidejudge/core";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { liftListKey } from "@/features/lifts/liftCache";
import { AccountCacheProvider } from "@/services/query/AccountCacheProvider";
import { itemsOf, usePagedQuery } from "@/services/query/usePagedQuery";

import { useCommentDraft } from "./useCommentDraft";
import { useComments, useDeleteComment } from "./useComments";
import { fetchComments } from "../repositories/commentRepository";

jest.mock("../repositories/commentRepository");
jest.mock("@/features/account/hooks/useAccount", () => ({ useAccount: () => ({ id: "me" }) }));

const commentOf = (id: string) => ({ id, liftId: "squat" }) as LiftComment;
const pageOf = (id: string, nextCursor: string | null) => ({ items: [commentOf(id)], nextCursor });

function useThreadAndCard() {
  const feed = usePagedQuery({
    queryKey: liftListKey("feed"),
    fetchPage: async () => ({ items: [{ id: "squat", commentCount: 2 }] }) as Page<LiftSummary>,
  });
  const thread = useComments("squat");
  return {
    countOnCard: itemsOf(feed.data)[0]?.commentCount,
    shown: itemsOf(thread.data).map(({ id }) => id),
    thread,
    draft: useCommentDraft("squat", () => {}),
    deletion: useDeleteComment(commentOf("old")),
  };
}

async function sendOnSlowLink() {
  let answer!: (page: Page<LiftComment>) => void;
  const refresh = new Promise<Page<LiftComment>>((resolve) => (answer = resolve));
  jest
    .mocked(fetchComments)
    .mockResolvedValueOnce(pageOf("old", "earlier"))
    .mockImplementation(async (_liftId, cursor) => (cursor ? pageOf(cursor, null) : refresh));
  const { result } = renderHook(useThreadAndCard, { wrapper: AccountCacheProvider });
  await waitFor(() => expect(result.current).toMatchObject({ shown: ["old"], countOnCard: 2 }));

  act(() => result.current.draft.edit("Deep."));
  act(() => result.current.draft.send());
  await waitFor(() => expect(result.current.thread.isRefetching).toBe(true));
  return { result, answer };
}

test("a card counts a sent and a deleted comment, though its lift is not read again", async () => {
  const { result } = await sendOnSlowLink();
  await waitFor(() => expect(result.current.countOnCard).toBe(3));

  act(() => result.current.deletion.mutate());
  await waitFor(() => expect(result.current.countOnCard).toBe(2));
});

test("asking for earlier comments does not lose the one just sent", async () => {
  const { result, answer } = await sendOnSlowLink();

  act(() => void result.current.thread.loadMore());
  answer(pageOf("new", "earlier"));

  await waitFor(() => expect(result.current.shown).toEqual(["new", "earlier"]));
});
