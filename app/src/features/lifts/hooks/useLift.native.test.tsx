import type { Lift } from "@sidejudge/core";
import { act, renderHook } from "@testing-library/react-native";

import { AccountCacheProvider } from "@/services/query/AccountCacheProvider";
import { useSocketConnected } from "@/services/socket/hooks";

import { useLift } from "./useLift";
import { fetchLift } from "../repositories/liftRepository";

jest.mock("../repositories/liftRepository");
jest.useFakeTimers();

const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

test.each([
  { socketOpen: false, pollS: 3 },
  { socketOpen: true, pollS: 30 },
])(
  "an unannounced verdict shows after $pollS s, and polling ends",
  async ({ socketOpen, pollS }) => {
    useSocketConnected.setState(socketOpen);
    jest
      .mocked(fetchLift)
      .mockReset()
      .mockResolvedValueOnce({ status: "analysing" } as Lift)
      .mockResolvedValue({ status: "scored" } as Lift);
    const { result } = renderHook(() => useLift("squat").data?.status, {
      wrapper: AccountCacheProvider,
    });

    await wait(pollS - 1);
    expect(result.current).toBe("analysing");
    await wait(2);
    expect(result.current).toBe("scored");
    await wait(2 * pollS);
    expect(fetchLift).toHaveBeenCalledTimes(2);
  },
);
