import type { ReactElement } from "react";

import { AthleteRow } from "@/components/common/AthleteRow";
import { EmptyView } from "@/components/common/EmptyView";
import { PagedList } from "@/components/common/PagedList";
import { Screen } from "@/components/common/Screen";
import { Button } from "@/components/ui/button";
import { useBlockedAthletes, useUnblock } from "@/features/settings/hooks/useBlockedAthletes";

export function BlockedScreen(): ReactElement {
  const blocked = useBlockedAthletes();
  const unblock = useUnblock();
  return (
    <Screen title="Blocked athletes" scroll={false}>
      <PagedList
        query={blocked}
        keyOf={(athlete) => athlete.id}
        renderItem={(athlete) => (
          <AthleteRow
            athlete={athlete}
            action={
              <Button
                variant="outline"
                label="Unblock"
                aria-label={`Unblock ${athlete.displayName}`}
                busy={unblock.isPending && unblock.variables.id === athlete.id}
                onPress={() => unblock.mutate(athlete)}
              />
            }
          />
        )}
        empty={
          <EmptyView
            icon="slash"
            message="You haven't blocked anyone. Block an athlete from their profile, and neither of you sees the other."
          />
        }
      />
    </Screen>
  );
}
