import { shallowEqual } from "react-redux";

import type { RootStackParamList } from "./types";

export function matchesRoute<Name extends keyof RootStackParamList>(
  route: { name: string; params?: object } | undefined,
  name: Name,
  params: RootStackParamList[Name],
): boolean {
  return route?.name === name && shallowEqual(route.params, params);
}
