import { useStore } from "zustand";

import { type RecordPreferences, recordPreferences } from "../repositories/recordPreferences";

export function useRecordPreference<Name extends keyof RecordPreferences>(
  name: Name,
): [RecordPreferences[Name], (value: RecordPreferences[Name]) => void] {
  return [
    useStore(recordPreferences, (preferences) => preferences[name]),
    (value) => void recordPreferences.setState({ [name]: value }),
  ];
}
