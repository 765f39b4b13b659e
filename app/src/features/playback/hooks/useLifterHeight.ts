import { useAccount } from "@/features/account/hooks/useAccount";

/** In centimetres. A height is private, so it is known only for one's own lifts. */
export function useLifterHeight(lifterId: string): number | null {
  const { id, heightCm } = useAccount();
  return id === lifterId ? heightCm : null;
}
