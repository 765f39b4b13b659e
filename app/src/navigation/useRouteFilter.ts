import {
  type NavigationProp,
  type ParamListBase,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import type { z } from "zod";

export type FilterProps<Filter> = { filter: Filter; onChange: (changes: Partial<Filter>) => void };

/** Keeps a list's filter in its route, so that a link or a reload shows the same list. */
export function useRouteFilter<Filter>(schema: z.ZodType<Filter>): FilterProps<Filter> {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { params = {} } = useRoute();

  function onChange(changes: Partial<Filter>): void {
    // A null would stand in the address as the word "null".
    const entries = Object.entries(changes).map(([name, value]) => [name, value ?? undefined]);
    navigation.setParams(Object.fromEntries(entries));
  }

  return { filter: schema.safeParse(params).data ?? schema.parse({}), onChange };
}
