import type { Endpoint, Page, RequestOf, ResponseOf } from "@sidejudge/core";

import type { Client } from "./client";

type ItemOf<E extends Endpoint> = ResponseOf<E> extends { items: (infer Item)[] } ? Item : never;

/** Every item of a list, read by following its cursors to the end. */
export async function everyPage<E extends Endpoint>(
  client: Client,
  endpoint: E,
  request: Partial<RequestOf<E>> & { query?: object } = {},
): Promise<ItemOf<E>[]> {
  const items: ItemOf<E>[] = [];
  let cursor: string | null = null;
  do {
    const query: object = { ...request.query, cursor };
    const page = (await client.call(endpoint, { ...request, query })) as Page<ItemOf<E>>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function idsOf(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/** The request that names a lift, an athlete or a comment in its path. */
export function on({ id }: { id: string }): { params: { id: string } } {
  return { params: { id } };
}
