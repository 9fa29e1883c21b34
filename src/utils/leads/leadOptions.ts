/** The choices that lead screens offer, in display order. */
import type {
  FollowUpMode,
  LeadCategory,
  LeadStatus,
  TyreCondition,
  VehicleType,
} from "../../api/generated";

export const LEAD_CATEGORIES: LeadCategory[] = ["hot", "warm", "cold"];

export const LEAD_STATUSES: LeadStatus[] = [
  "open",
  "allotted",
  "in_progress",
  "sale_submitted",
  "won",
  "lost",
];

export const VEHICLE_TYPES: VehicleType[] = [
  "two_wheeler",
  "three_wheeler",
  "car",
  "lcv",
  "truck",
  "tractor",
];

export const TYRE_CONDITIONS: TyreCondition[] = ["good", "worn", "damaged", "replace_now"];

export const TYRE_SIZE_SUGGESTIONS: Record<VehicleType, string[]> = {
  two_wheeler: ["90/100-10", "90/90-12", "2.75-18"],
  three_wheeler: ["4.00-8", "4.50-10"],
  car: ["145/80R12", "165/80R14", "185/65R15"],
  lcv: ["145R12LT", "7.00R15", "7.50-16"],
  truck: ["10.00-20", "10.00R20", "295/90R20"],
  tractor: ["6.00-16", "12.4-28", "13.6-28"],
};

export const FOLLOW_UP_MODES: FollowUpMode[] = ["call", "visit", "sms"];

export const FOLLOW_UP_OUTCOMES = ["willVisit", "askedPrice", "callLater", "noAnswer"] as const;

export const LOST_REASONS = [
  "price",
  "boughtElsewhere",
  "notInterested",
  "unreachable",
  "noStock",
] as const;
