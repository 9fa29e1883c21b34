import { act, screen } from "@testing-library/react-native";

import { FakeApi } from "../../../dev/api/FakeApi";
import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";

async function renderApprovals() {
  const api = new FakeApi();
  api.addSale({ customerName: "Newer customer", createdAt: "2026-06-14T06:30:00Z" });
  api.addSale({ customerName: "Older customer", createdAt: "2026-06-12T06:30:00Z" });
  api.addSale({ customerName: "Approved customer", status: "approved" });
  const app = await renderApp({ api, account: { role: "team_leader" } });
  await openScreen("Tabs", { screen: "ApprovalsTab" });
  return app;
}

function getCustomerNames() {
  return screen.queryAllByText(/ customer$/).map(({ props }) => props.children);
}

test("lists pending sales, oldest first", async () => {
  await renderApprovals();

  expect(getCustomerNames()).toEqual(["Older customer", "Newer customer"]);
});

test("appends a sale that is submitted while the list is open", async () => {
  const { api } = await renderApprovals();
  api.publishEvent("sale_changed", [api.addSale({ customerName: "Newest customer" }).id]);
  await advanceTime(2000);

  expect(getCustomerNames().at(-1)).toBe("Newest customer");
});

test("needs a connection even when sales were loaded before", async () => {
  const { services } = await renderApprovals();
  act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole("heading", { name: "Needs connection" })).toBeOnTheScreen();
  expect(getCustomerNames()).toEqual([]);
});
