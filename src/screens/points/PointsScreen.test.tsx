import { screen } from "@testing-library/react-native";

import { generateId } from "../../../dev/api/factories";
import { FakeApi } from "../../../dev/api/FakeApi";
import { pressControl } from "../../../dev/testing/actions";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";
import type { LedgerEntry, LedgerPage, Role } from "../../api/generated";

function buildEntry(overrides: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    id: generateId("entry"),
    expertId: "expert-1",
    expertName: "Ramesh Patil",
    saleId: "sale-1",
    customerName: "Vikram Jadhav",
    quantity: 4,
    pointsPerTyre: 50,
    points: 200,
    reason: "sale_approved",
    reversalReason: null,
    createdAt: "2026-03-31T18:45:00Z",
    month: "2026-04",
    ...overrides,
  };
}

async function renderLedger(page: Partial<LedgerPage> = {}, role: Role = "expert") {
  const api = new FakeApi();
  api.setResponse("GET /points", {
    balance: 125_000,
    monthPoints: 850,
    pendingPoints: 300,
    items: [buildEntry()],
    monthTotals: [{ month: "2026-04", points: 1400 }],
    nextCursor: null,
    ...page,
  });
  const app = await renderApp({ api, account: { role } });
  await openScreen("Points");
  return app;
}

function getEntryRow() {
  return screen.getByRole("button", { name: /Vikram Jadhav/ });
}

test("the card shows the balance, this month's points and those awaiting approval", async () => {
  await renderLedger();

  expect(screen.getByText("1,25,000")).toBeOnTheScreen();
  expect(screen.getByText("+850 this month")).toBeOnTheScreen();
  expect(screen.getByText("300 awaiting approval")).toBeOnTheScreen();
});

test.each<[Role, string]>([
  ["expert", "Your points"],
  ["team_leader", "Your team’s points"],
  ["dealer", "Points earned for workshops"],
  ["admin", "Points of all workshops"],
])("the card names the scope of role %s", async (role, expected) => {
  await renderLedger({}, role);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("each month has one heading", async () => {
  await renderLedger({ items: [buildEntry(), buildEntry(), buildEntry({ month: "2026-03" })] });

  const headings = screen.getAllByRole("heading", { name: /2026/ });
  expect(headings.map(({ props }) => props.children)).toEqual(["April 2026", "March 2026"]);
});

test("a month shows the server's total, not the sum of the loaded entries", async () => {
  await renderLedger();

  expect(screen.getByText("+1,400")).toBeOnTheScreen();
});

test("a credit shows its quantity, rate and date in India", async () => {
  await renderLedger();

  expect(getEntryRow()).toHaveTextContent(/4 tyres × 50 · 1 Apr.*\+200/);
});

test("a reversal shows its reason and negative points", async () => {
  const entry = buildEntry({ reason: "reversal", reversalReason: "Tyres returned", points: -200 });
  await renderLedger({ items: [entry] });

  expect(getEntryRow()).toHaveTextContent(/Tyres returned.*−200/);
});

test("a team leader sees which expert earned an entry", async () => {
  await renderLedger({}, "team_leader");

  expect(getEntryRow()).toHaveTextContent(/Ramesh Patil/);
});

test("an entry opens its sale", async () => {
  const { api } = await renderLedger();
  api.addSale({ id: "sale-1", invoiceNumber: "INV-2001" });
  await pressControl(/Vikram Jadhav/);

  expect(screen.getByText("INV-2001")).toBeOnTheScreen();
});

test("an empty ledger explains how points are earned", async () => {
  await renderLedger({ items: [] });

  expect(screen.getByText(/earns points for each tyre/)).toBeOnTheScreen();
});
