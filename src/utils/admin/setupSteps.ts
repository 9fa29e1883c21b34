import type { SetupStatus } from "../../api/generated";

export type SetupStep = keyof SetupStatus;

/** In dependency order: a step can be completed once those before it are. */
export const SETUP_STEPS: SetupStep[] = [
  "hasTerritory",
  "hasTeamLeader",
  "hasDealer",
  "hasDealerMapping",
  "hasDefaultDealer",
];

export function getNextSetupStep(status: SetupStatus): SetupStep | undefined {
  return SETUP_STEPS.find((step) => !status[step]);
}
