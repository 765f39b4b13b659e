import { useQuery } from "@tanstack/react-query";

import { useTakes } from "./useTakes";
import { readFreeBytes } from "../repositories/takeRepository";

const MEGABYTE = 1e6;
/** A take of full length, its landmarks, and its copy in Photos. */
const NEEDED_MB = 100;

/** A sentence for a device too full to keep another take, and otherwise null. */
export function useSpaceWarning(): string | null {
  const { data: freeBytes = null } = useQuery({
    // Measured again whenever a take comes or goes, and on return to the app.
    queryKey: ["free-space", useTakes().length],
    queryFn: readFreeBytes,
    refetchOnWindowFocus: "always",
    networkMode: "always",
    staleTime: 0,
    gcTime: 0,
  });
  if (freeBytes === null || freeBytes >= NEEDED_MB * MEGABYTE) return null;
  const freeMb = Math.floor(freeBytes / MEGABYTE);
  return `This device has ${freeMb} MB free, and a set can need ${NEEDED_MB} MB. Free some space before you record.`;
}
