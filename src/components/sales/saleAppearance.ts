import type { SaleStatus } from "../../api/generated";
import type { Appearance } from "../leads/leadAppearance";

export const SALE_STATUSES: SaleStatus[] = ["pending", "approved", "rejected"];

export const SALE_STATUS_APPEARANCE: Record<SaleStatus, Appearance> = {
  pending: { icon: "time", tone: "warning" },
  approved: { icon: "checkmark-circle", tone: "success" },
  rejected: { icon: "close-circle", tone: "primary" },
};
