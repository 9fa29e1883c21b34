import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { buildDealer, buildDealerMapping } from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { openScreen } from "../../../dev/testing/renderApp";

async function renderMappings() {
  const { api } = await renderAdminApp({
    users: [buildDealer(), buildDealer({ id: "dealer-2", name: "Highway Wheels" })],
    dealerMappings: [buildDealerMapping()],
  });
  await openScreen("MappedDealers", { teamLeader: { id: "leader-1", name: "Kavita Rao" } });
  return api;
}

test("offers only dealers who are not mapped yet", async () => {
  await renderMappings();

  await pressControl("Map a dealer");

  expect(screen.getByRole("radio")).toHaveTextContent(/Highway Wheels/);
});

test("maps the chosen dealer", async () => {
  const api = await renderMappings();

  await pressControl("Map a dealer");
  await pressControl(/Highway Wheels/, "radio");

  expect(api.getRequests("POST /admin/dealer-mappings")[0]?.body).toEqual({
    dealerId: "dealer-2",
    teamLeaderId: "leader-1",
  });
});

test("shows the reason when the server refuses a mapping", async () => {
  const api = await renderMappings();
  api.setError("POST /admin/dealer-mappings", { status: 422, code: "invalid_dealer" });

  await pressControl("Map a dealer");
  await pressControl(/Highway Wheels/, "radio");

  expect(screen.getByText("Choose an active dealer.")).toBeOnTheScreen();
});

test("unmaps a dealer after a confirmation", async () => {
  const api = await renderMappings();

  await pressControl("Unmap Shree Tyres");
  await pressControl("Unmap");

  expect(api.database.dealerMappings.get("mapping-1")?.active).toBe(false);
});
