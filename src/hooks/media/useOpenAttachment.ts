import { useNavigation } from "@react-navigation/native";

import type { LabelledAttachment } from "../../types/attachment";

/** The returned function opens the viewer on `items[initialIndex]`. */
export function useOpenAttachment(): (items: LabelledAttachment[], initialIndex?: number) => void {
  const navigation = useNavigation();
  return (items, initialIndex = 0) => navigation.navigate("PhotoViewer", { items, initialIndex });
}
