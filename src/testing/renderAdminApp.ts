import { FakeApi } from "../../dev/api/FakeApi";
import { buildPage, buildSetupStatus, buildTeamLeader, buildTerritory } from "./adminFactories";
import { renderApp } from "./renderApp";

type ResponsesByRoute = Record<string, Parameters<FakeApi["setResponse"]>[1]>;

const DEFAULT_RESPONSES: ResponsesByRoute = {
  "GET /admin/setup": buildSetupStatus(5),
  "GET /admin/registrations": buildPage(),
  "GET /admin/territories": buildPage(buildTerritory()),
  "GET /admin/users": buildPage(buildTeamLeader()),
};

/** Renders the app for the admin of a programme with one territory and one team leader. */
export function renderAdminApp(responses: ResponsesByRoute = {}) {
  const api = new FakeApi();
  for (const [route, response] of Object.entries({ ...DEFAULT_RESPONSES, ...responses })) {
    api.setResponse(route, response);
  }
  return renderApp({ account: { role: "admin" }, api });
}
