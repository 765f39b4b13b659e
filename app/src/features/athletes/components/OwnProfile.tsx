import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyView } from "@/components/common/EmptyView";
import { Button } from "@/components/ui/button";
import { useAthleteAccount } from "@/features/account/hooks/useAccount";
import { ProgressCard } from "@/features/progress/components/ProgressCard";
import { LocalLifts } from "@/features/queue/components/LocalLifts";
import { useRecordAction } from "@/navigation/useRecordAction";
import { itemsOf } from "@/services/query/usePagedQuery";

import { Bests } from "./Bests";
import { Counts } from "./Counts";
import { Identity } from "./Identity";
import { LatestRecords } from "./LatestRecords";
import { LiftGrid } from "./LiftGrid";
import { useAthlete } from "../hooks/useAthlete";
import { useRecords } from "../hooks/useRecords";

/** Built on the account and the device's takes, so that it opens without the server too. */
export function OwnProfile(): ReactElement {
  const navigation = useNavigation();
  const account = useAthleteAccount();
  const athlete = useAthlete(account.id);
  const recordsQuery = useRecords();
  const records = itemsOf(recordsQuery.data);
  const recordAction = useRecordAction();

  return (
    <LiftGrid
      userId={account.id}
      onRefresh={() => Promise.all([athlete.refetch(), recordsQuery.refetch()])}
      empty={
        <EmptyView
          icon="video"
          message="Your lifts, bests and PRs gather here."
          action={recordAction}
        />
      }
    >
      <Identity athlete={account} />
      <View className="gap-2">
        <Counts userId={account.id} athlete={athlete.data} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            icon="edit-2"
            label="Edit Profile"
            className="grow"
            onPress={() => navigation.navigate("EditProfile")}
          />
          {account.isModerator && (
            <Button
              variant="outline"
              icon="shield"
              label="Moderation Queue"
              className="grow"
              onPress={() => navigation.navigate("Moderation")}
            />
          )}
        </View>
      </View>
      <LocalLifts />
      <Bests bests={athlete.data?.bests ?? []} />
      <LatestRecords records={records} />
      {records.length > 0 && <ProgressCard records={records} />}
    </LiftGrid>
  );
}
