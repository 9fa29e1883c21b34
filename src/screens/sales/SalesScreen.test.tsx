import { act, screen } from "@testing-library/react-native";

import { FakeApi } from "../../../dev/api/FakeApi";
import { buildSaleContent } from "../../../dev/api/inputFactories";
import { pressControl } from "../../../dev/testing/actions";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";
import type { SaleDetail, SaleStatus } from "../../api/generated";
import { saveEntry } from "../../store/outboxThunks";

async function renderSales(sales: Partial<SaleDetail>[], status?: SaleStatus) {
  const api = new FakeApi();
  sales.forEach((sale) => api.addSale(sale));
  const app = await renderApp({ api });
  await openScreen("Sales", status && { status });
  return app;
}

function querySaleCard(customerName = "Anita Deshmukh") {
  return screen.queryByRole("button", { name: new RegExp(customerName) });
}

test.each<[string, Partial<SaleDetail>]>([
  ["4 tyres · ₹1,25,000.50", { quantity: 4, amount: 125000.5 }],
  ["1,200 points", { status: "approved", points: 1200 }],
  ["Points reversed", { status: "approved", isReversed: true }],
  ["Other brand", { isBrandTyre: false, points: 0 }],
  ["Duplicate sale", { status: "rejected", rejectReason: "Duplicate sale" }],
])("a card shows %p", async (expected, sale) => {
  await renderSales([sale]);

  expect(querySaleCard()).toHaveTextContent(expected, { exact: false });
});

test("a card opens its sale", async () => {
  await renderSales([{ invoiceNumber: "INV-2001" }]);
  await pressControl(/Anita Deshmukh/);

  expect(screen.getByText("INV-2001")).toBeOnTheScreen();
});

test("a sale saved offline is listed as waiting to sync", async () => {
  const { services, store } = await renderSales([]);
  act(() => services.connectivity.setOnline(false));
  await act(() => store.dispatch(saveEntry(buildSaleContent(services.files, "lead-1"))));

  expect(querySaleCard()).toHaveTextContent(/Waiting to sync/);
});

test("the route's status is the initial filter", async () => {
  await renderSales([{}, { customerName: "Om Logistics", status: "approved" }], "approved");

  expect(screen.getByRole("radio", { name: "Approved" })).toBeChecked();
  expect(querySaleCard("Om Logistics")).toBeOnTheScreen();
  expect(querySaleCard()).toBeNull();
});

test("a status without matches offers to clear the filter", async () => {
  await renderSales([{}]);
  await pressControl("Rejected", "radio");
  await pressControl("Clear filters");

  expect(querySaleCard()).toBeOnTheScreen();
});

test("an empty list leads to the open leads", async () => {
  await renderSales([]);
  await pressControl("View open leads");

  expect(screen.getByRole("heading", { name: "Leads" })).toBeOnTheScreen();
});
