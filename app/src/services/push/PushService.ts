import type { Notice } from "@sidejudge/core";
import { createContext } from "react";

export type PushDelivery = {
  notice: Notice;
  /** True where the user tapped the system's alert, false where it came while the app was open. */
  tapped: boolean;
};

/** A way to alert the user. The app has none of its own: its entry file may hand one in. */
export interface PushService {
  /** Asks for leave to alert, and readies this device for the signed-in account. */
  register(): Promise<void>;
  /** Returns a function that ends the subscription. */
  onReceive(callback: (delivery: PushDelivery) => void): () => void;
}

export const PushServiceContext = createContext<PushService | undefined>(undefined);
