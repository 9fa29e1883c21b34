import type {
  DealerMappingDetail,
  Registration,
  TerritoryDetail,
  UserDetail,
} from "../../src/api/generated";
import { FakeApi } from "../api/FakeApi";
import { storeRecord } from "../api/routing";
import { buildTeamLeader, buildTerritory } from "./adminFactories";
import { renderApp } from "./renderApp";

interface Records {
  users?: UserDetail[];
  territories?: TerritoryDetail[];
  registrations?: Registration[];
  dealerMappings?: DealerMappingDetail[];
}

/** Renders the app for an admin. By default the API holds one territory and one team leader. */
export function renderAdminApp({
  users = [buildTeamLeader()],
  territories = [buildTerritory()],
  registrations = [],
  dealerMappings = [],
}: Records = {}) {
  const api = new FakeApi();
  users.forEach((user) => storeRecord(api.database.users, user));
  territories.forEach((territory) => storeRecord(api.database.territories, territory));
  registrations.forEach((registration) => storeRecord(api.database.registrations, registration));
  dealerMappings.forEach((mapping) => storeRecord(api.database.dealerMappings, mapping));
  return renderApp({ account: { role: "admin" }, api });
}
