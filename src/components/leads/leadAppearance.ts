import type {
  FollowUpFilter,
  FollowUpMode,
  LeadCategory,
  TyreCondition,
} from "../../api/generated";
import type { Tone } from "../../constants/theme";
import type { IconName } from "../common/Icon";

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_APPEARANCE: Record<LeadCategory, Appearance> = {
  hot: { icon: "flame", tone: "primary" },
  warm: { icon: "sunny", tone: "warning" },
  cold: { icon: "snow", tone: "info" },
};

export const CONDITION_APPEARANCE: Record<TyreCondition, Appearance> = {
  good: { icon: "checkmark-sharp", tone: "success" },
  worn: { icon: "trending-down", tone: "warning" },
  damaged: { icon: "flash", tone: "neutral" },
  replace_now: { icon: "warning", tone: "primary" },
};

export const URGENCY_APPEARANCE: Record<FollowUpFilter, Appearance> = {
  due: { icon: "alarm", tone: "warning" },
  overdue: { icon: "alarm", tone: "primary" },
};

export const FOLLOW_UP_MODE_ICONS: Record<FollowUpMode, IconName> = {
  call: "call",
  visit: "walk",
  sms: "chatbubble",
};
