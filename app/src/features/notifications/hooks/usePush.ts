import { use, useEffect, useEffectEvent } from "react";

import { toast, toastError } from "@/components/ui/toast";
import { useAccount } from "@/features/account/hooks/useAccount";
import { type PushDelivery, PushServiceContext } from "@/services/push/PushService";

import { describeNotice } from "../wording";
import { useMarkRead } from "./useNotices";
import { useOpenNotice } from "./useOpenNotice";

/** Where the app was given a PushService: shows its banners, and opens the alerts that are tapped. */
export function usePush(): void {
  const service = use(PushServiceContext);
  const { alerts, unit } = useAccount();
  const open = useOpenNotice();
  const markRead = useMarkRead();

  const receive = useEffectEvent(({ notice, tapped }: PushDelivery) => {
    if (tapped) {
      markRead([notice.id]);
      open(notice);
    } else if (alerts[notice.type]) {
      toast.info(describeNotice(notice, unit));
    }
  });

  useEffect(() => {
    service?.register().catch(toastError);
    return service?.onReceive((delivery) => receive(delivery));
  }, [service]);
}
