import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { shareText } from "@/services/device/sharing";

import { downloadExport, type ExportKind } from "../repositories/accountRepository";

/** Fetches the account's data and hands it to the share sheet, or to a browser's downloads. */
export function useExport(kind: ExportKind): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => downloadExport(kind).then(shareText) });
}
