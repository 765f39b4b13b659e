import type { Notice } from "@sidejudge/core";
import type { ReactElement } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { SavedListBanner } from "@/components/common/SavedListBanner";
import { Screen } from "@/components/common/Screen";
import { TabList } from "@/components/common/TabList";
import { NoticeRow } from "@/features/notifications/components/NoticeRow";
import { useNotices } from "@/features/notifications/hooks/useNotices";
import { useRecordAction } from "@/navigation/useRecordAction";

function renderNotice(notice: Notice): ReactElement {
  return <NoticeRow notice={notice} />;
}

export function NotificationsScreen(): ReactElement {
  const recordAction = useRecordAction();
  const notices = useNotices();
  return (
    <Screen kind="tab" title="Notifications" scroll={false}>
      <SavedListBanner query={notices} />
      <TabList
        query={notices}
        keyOf={(notice) => notice.id}
        renderItem={renderNotice}
        empty={
          <EmptyView
            icon="bell"
            message="Verdicts, new followers, reactions and comments arrive here."
            action={recordAction}
          />
        }
      />
    </Screen>
  );
}
