import { toastError } from "@/components/ui/toast";
import { pickSquarePicture } from "@/services/device/pictures";

import { useAccountMutation } from "./useUpdateAccount";
import { removeAvatar, uploadAvatar } from "../repositories/accountRepository";

type AvatarActions = {
  choose: () => Promise<void>;
  remove: () => void;
  uploading: boolean;
  removing: boolean;
};

export function useAvatar(): AvatarActions {
  const upload = useAccountMutation(uploadAvatar);
  const removal = useAccountMutation(removeAvatar);
  return {
    async choose() {
      const picture = await pickSquarePicture().catch(toastError);
      if (picture) upload.mutate(picture);
    },
    remove: removal.mutate,
    uploading: upload.isPending,
    removing: removal.isPending,
  };
}
