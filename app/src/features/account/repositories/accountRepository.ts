import { API, type User, type UserChanges } from "@sidejudge/core";

import { callApi, downloadText, sendForm } from "@/services/api";
import type { FormFile } from "@/services/api/client";
import { rememberUser } from "@/services/session/store";

type PasswordChange = { currentPassword?: string; password: string };

export function fetchAccount(signal: AbortSignal): Promise<User> {
  return callApi(API.getMe, {}, { signal }).then(rememberUser);
}

export function updateAccount(changes: UserChanges): Promise<User> {
  return callApi(API.updateMe, { body: changes }).then(rememberUser);
}

export function uploadAvatar(file: FormFile): Promise<User> {
  return sendForm(API.setAvatar, { file }).then(rememberUser);
}

export function removeAvatar(): Promise<User> {
  return callApi(API.removeAvatar).then(rememberUser);
}

export function setPassword(change: PasswordChange): Promise<User> {
  return callApi(API.setPassword, { body: change }).then(rememberUser);
}

export function deleteAccount(): Promise<void> {
  return callApi(API.deleteAccount);
}

const EXPORTS = {
  everything: { endpoint: API.exportAccount, name: "sidejudge-data.json", mark: "" },
  // Reading the answer as text drops its byte order mark, without which Excel garbles accents.
  lifts: { endpoint: API.exportLifts, name: "sidejudge-lifts.csv", mark: "\uFEFF" },
};
export type ExportKind = keyof typeof EXPORTS;

export async function downloadExport(
  kind: ExportKind,
): Promise<{ name: string; mimeType: string; text: string }> {
  const { endpoint, name, mark } = EXPORTS[kind];
  return { name, mimeType: endpoint.produces, text: mark + (await downloadText(endpoint)) };
}
