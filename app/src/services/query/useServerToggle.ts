import {
  type Mutation,
  MutationObserver,
  useMutationState,
  useQueryClient,
} from "@tanstack/react-query";

type Wish = { id: string; on: boolean };

const UNANSWERED = { mutationKey: ["toggle"], status: "pending" } as const;

function wishOf(mutation: Mutation): Wish {
  return mutation.state.variables as Wish;
}

type ServerToggleOptions = {
  /** The same wherever this one switch is shown. */
  id: string;
  /** As the server last had it. */
  saved: boolean;
  save: (on: boolean) => Promise<unknown>;
  /** Writes the accepted value to the cache that `saved` comes from. */
  onSaved: (on: boolean) => void;
};

export type ServerToggle = { on: boolean; toggle: () => void };

/**
 * A switch that moves at once. Taps go out one at a time, and the last unanswered one is shown
 * over the saved value. The cache holds only what the server accepted, so a failure undoes itself.
 */
export function useServerToggle({ id, saved, save, onSaved }: ServerToggleOptions): ServerToggle {
  const client = useQueryClient();
  const wishes = useMutationState({ filters: UNANSWERED, select: wishOf });

  function shownGiven(unanswered: Wish[]): boolean {
    return unanswered.findLast((wish) => wish.id === id)?.on ?? saved;
  }

  // Not `useMutation`: its key would change each time that a list reuses the row, and render it twice.
  function toggle(): void {
    // Read afresh, since a second tap can come before the first has been drawn.
    const unanswered = client.getMutationCache().findAll(UNANSWERED).map(wishOf);
    const saving = new MutationObserver(client, {
      mutationKey: UNANSWERED.mutationKey,
      scope: { id },
      mutationFn: ({ on }: Wish) => save(on),
      onSuccess: (_answer, { on }) => onSaved(on),
    });
    // The cache reports a failure, and can let the mutation go after the reset.
    void saving
      .mutate({ id, on: !shownGiven(unanswered) })
      .catch(() => null)
      .then(() => saving.reset());
  }

  return { on: shownGiven(wishes), toggle };
}
