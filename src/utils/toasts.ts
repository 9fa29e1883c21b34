import { AccessibilityInfo, Platform } from "react-native";
import { toast } from "sonner-native";

const DURATIONS_MS = { success: 2000, error: 5000 };

export function showToast(
  variant: keyof typeof DURATIONS_MS,
  title: string,
  description?: string,
): void {
  toast[variant](title, { description, duration: DURATIONS_MS[variant] });
  // A toast is a live region, which only Android announces.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(title);
}
