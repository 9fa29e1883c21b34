import { ExpertDetailScreen } from "../../screens/team/ExpertDetailScreen";

export type TeamParamList = {
  ExpertDetail: { expertId: string; month: string };
};

export const teamScreens = { ExpertDetail: ExpertDetailScreen };
