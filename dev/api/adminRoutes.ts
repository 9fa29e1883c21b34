import type * as Api from "../../src/api/generated";
import { buildAccount, generateId } from "./factories";
import type { FakeDatabase } from "./FakeDatabase";
import {
  getPage,
  getRecord,
  storeRecord,
  updateRecord,
  type FakeRequest,
  type Routes,
} from "./routing";

const USER_DEFAULTS: Api.UserDetail = {
  ...buildAccount(),
  territoryName: null,
  teamLeaderName: null,
  shopName: null,
  expertCount: 0,
  mappingCount: 0,
  openLeadCount: 0,
  pendingSaleCount: 0,
  defaultTerritoryCount: 0,
  isLastAdmin: false,
};
const TERRITORY_DEFAULTS = {
  defaultDealerId: null,
  defaultDealerName: null,
  unmappedTeamLeaders: [],
};
const MAPPING_DEFAULTS = {
  active: true,
  dealerName: "Shree Tyres",
  dealerPhone: "+919876500003",
  dealerTerritoryName: null,
  teamLeaderName: "Kavita Rao",
};

function createCollectionRoutes<Item extends { id: string }>(
  path: string,
  records: Map<string, Item>,
  defaults: Partial<NoInfer<Item>>,
): Routes {
  return {
    [`GET ${path}`]: ({ query }) => getPage(records.values(), query),
    [`POST ${path}`]: ({ body }: FakeRequest<Item>) =>
      storeRecord(records, { ...defaults, ...body, id: generateId("record") }),
    [`PATCH ${path}/{id}`]: ({ params, body }) => updateRecord(records, params.id, body),
  };
}

export function createAdminRoutes(database: FakeDatabase): Routes {
  const { registrations, users, territories, dealerMappings } = database;
  const hasRole = (role: Api.Role): boolean =>
    [...users.values()].some((user) => user.role === role);

  return {
    ...createCollectionRoutes("/admin/users", users, USER_DEFAULTS),
    ...createCollectionRoutes("/admin/territories", territories, TERRITORY_DEFAULTS),
    ...createCollectionRoutes("/admin/dealer-mappings", dealerMappings, MAPPING_DEFAULTS),
    "GET /admin/users/{id}": ({ params }) => getRecord(users, params.id),
    "GET /admin/territories/{id}": ({ params }) => getRecord(territories, params.id),
    "GET /admin/registrations": ({ query }) =>
      getPage(
        [...registrations.values()].filter(({ status }) => status === "pending"),
        query,
      ),
    "GET /admin/registrations/{id}": ({ params }) => getRecord(registrations, params.id),
    "POST /admin/registrations/{id}/review": ({
      params,
      body,
    }: FakeRequest<Api.RegistrationReviewInput>) =>
      updateRecord(registrations, params.id, {
        status: body.decision === "approve" ? "active" : "rejected",
        rejectionReason: body.reason ?? null,
      }),
    "GET /admin/setup": (): Api.SetupStatus => ({
      hasTerritory: territories.size > 0,
      hasTeamLeader: hasRole("team_leader"),
      hasDealer: hasRole("dealer"),
      hasDealerMapping: dealerMappings.size > 0,
      hasDefaultDealer: [...territories.values()].some(({ defaultDealerId }) => defaultDealerId),
    }),
    "GET /admin/audit-log": () => getPage([]),
  };
}
