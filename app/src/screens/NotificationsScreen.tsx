import type { ReactElement } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { OfflineBanner } from "@/components/common/OfflineBanner";
import { Screen } from "@/components/common/Screen";
import { TabList } from "@/components/common/TabList";
import { NoticeRow } from "@/features/notifications/components/NoticeRow";
import { useNotices } from "@/features/notifications/hooks/useNotices";
import type { TabProps } from "@/navigation/routes";

export function NotificationsScreen({ navigation }: TabProps<"Notifications">): ReactElement {
  const notices = useNotices();
  return (
    <Screen kind="tab" title="Notifications" scroll={false}>
      {notices.data && (
        <OfflineBanner unreachable={notices.isRefetchError} onRetry={notices.refetchFromStart} />
      )}
      <TabList
        query={notices}
        keyOf={(notice) => notice.id}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        empty={
          <EmptyView
            icon="bell"
            message="Verdicts, new followers, reactions and comments arrive here."
            action={{ label: "Record a lift", onPress: () => navigation.navigate("Record") }}
          />
        }
      />
    </Screen>
  );
}
