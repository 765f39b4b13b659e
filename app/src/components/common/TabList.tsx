import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";

import { PagedList, type PagedListProps } from "./PagedList";

/** A tab's own list, which a second press on the tab takes back to its top. */
export function TabList<T>(props: PagedListProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  useScrollToTop(list);
  return <PagedList ref={list} {...props} />;
}
