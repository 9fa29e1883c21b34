import { createContext } from "react";
import type { View } from "react-native";

/** The views of the fields that show an error, so that their form can scroll to the first. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

function measureOffset(field: View, container: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(container, (_x, y) => resolve(y)));
}

/** Returns the vertical offset within `container` of the topmost of `fields`. */
export async function measureFirstOffset(fields: Set<View>, container: View): Promise<number> {
  return Math.min(
    ...(await Promise.all([...fields].map((field) => measureOffset(field, container)))),
  );
}
