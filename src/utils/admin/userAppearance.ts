import type { Role, UserStatus } from "../../api/generated";
import type { IconName } from "../../components/common/Icon";
import type { Tone } from "../../constants/theme";

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const ROLE_APPEARANCES: Record<Role, Appearance> = {
  expert: { icon: "construct-outline", tone: "neutral" },
  team_leader: { icon: "people-outline", tone: "info" },
  dealer: { icon: "storefront-outline", tone: "success" },
  admin: { icon: "shield-checkmark-outline", tone: "primary" },
};

export const STATUS_APPEARANCES: Record<UserStatus, Appearance> = {
  active: { icon: "checkmark-circle", tone: "success" },
  inactive: { icon: "ban", tone: "primary" },
  pending: { icon: "time", tone: "warning" },
  rejected: { icon: "close-circle", tone: "primary" },
};

export const ROLES = Object.keys(ROLE_APPEARANCES) as Role[];
export const USER_STATUSES = Object.keys(STATUS_APPEARANCES) as UserStatus[];
