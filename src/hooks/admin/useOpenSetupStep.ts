import { useNavigation } from "@react-navigation/native";

import { useLazyListTerritoriesQuery, useLazyListUsersQuery } from "../../api/generated";
import type { SetupStep } from "../../utils/admin/setupSteps";
import { showErrorToast } from "../../utils/errorMessages";

/** Returns a function that opens a step's screen above the checklist, so that Back returns to it. */
export function useOpenSetupStep(): (step: SetupStep) => Promise<void> {
  const navigation = useNavigation();
  const [listUsers] = useLazyListUsersQuery();
  const [listTerritories] = useLazyListTerritoriesQuery();

  async function openFirstTeamLeader(): Promise<void> {
    const page = await listUsers({ role: "team_leader", status: "active", limit: 1 }).unwrap();
    const [teamLeader] = page.items;
    if (teamLeader) navigation.navigate("MappedDealers", { teamLeader });
  }

  async function openFirstTerritory(): Promise<void> {
    const [territory] = (await listTerritories({ limit: 1 }).unwrap()).items;
    if (territory) navigation.navigate("TerritoryForm", { territoryId: territory.id });
  }

  async function openStep(step: SetupStep): Promise<void> {
    switch (step) {
      case "hasTerritory":
        return navigation.navigate("TerritoryForm");
      case "hasTeamLeader":
        return navigation.navigate("NewUser", { role: "team_leader" });
      case "hasDealer":
        return navigation.navigate("NewUser", { role: "dealer" });
      case "hasDealerMapping":
        return openFirstTeamLeader();
      case "hasDefaultDealer":
        return openFirstTerritory();
    }
  }

  return (step) => openStep(step).catch(showErrorToast);
}
