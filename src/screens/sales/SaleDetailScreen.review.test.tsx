import { act, screen, within } from "@testing-library/react-native";

import { FakeApi } from "../../../dev/api/FakeApi";
import { fillField, pressControl } from "../../../dev/testing/actions";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";
import type { SaleDetail, SaleWarningType } from "../../api/generated";

const REVIEW_ROUTE = "POST /sales/{id}/review";

async function renderReview(sale: Partial<SaleDetail> = {}, api = new FakeApi()) {
  const { id: saleId } = api.addSale({ allowedActions: ["review"], ...sale });
  const app = await renderApp({ api, account: { role: "team_leader" } });
  await openScreen("Tabs", { screen: "ApprovalsTab" });
  await openScreen("SaleDetail", { saleId });
  return app;
}

function getDecisions(api: FakeApi) {
  return api.getRequests(REVIEW_ROUTE).map(({ body }) => body);
}

async function approveSale() {
  await pressControl("Approve");
  await pressControl("Approve");
}

test("the header shows the position in the queue", async () => {
  await renderReview({ reviewQueue: { position: 2, pendingCount: 5, nextSaleId: null } });

  expect(screen.getByText("2 of 5")).toBeOnTheScreen();
});

test("only a tyre without a serial is marked as not checked", async () => {
  await renderReview({
    quantity: 2,
    tyres: [
      { serial: "K7A2291045", photoUrls: ["/media/first.jpg"] },
      { serial: null, photoUrls: ["/media/second.jpg"] },
    ],
  });

  expect(screen.getAllByText("Not checked for duplicates")).toHaveLength(1);
});

describe("a warning", () => {
  test.each<[SaleWarningType, RegExp]>([
    ["duplicate_invoice_number", /invoice number was used before/],
    ["duplicate_file", /same photo or PDF/],
    ["serial_on_pending_sale", /K7A2291045 is on another pending sale/],
    ["invoice_before_lead", /dated before the lead/],
    ["vehicle_recently_won", /last 90 days/],
  ])("of type %s is explained and does not block approval", async (type, expected) => {
    await renderReview({ warnings: [{ type, serial: "K7A2291045", otherSale: null }] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Approve" })).toBeEnabled();
  });

  test("is repeated in the approval confirmation", async () => {
    await renderReview({ warnings: [{ type: "duplicate_file", serial: null, otherSale: null }] });
    await pressControl("Approve");

    expect(
      within(screen.getByLabelText("Approve this sale?")).getByText(/same photo or PDF/),
    ).toBeOnTheScreen();
  });

  test("opens the other sale on top of the review", async () => {
    const api = new FakeApi();
    const otherSale = api.addSale({ customerName: "Om Logistics", status: "approved" });
    await renderReview({ warnings: [{ type: "duplicate_file", serial: null, otherSale }] }, api);

    await pressControl("Compare");
    expect(screen.getByText("Om Logistics")).toBeOnTheScreen();

    await pressControl("Back");
    expect(screen.getByRole("heading", { name: "Review sale" })).toBeOnTheScreen();
  });
});

describe("approving", () => {
  test("asks for confirmation and states the points", async () => {
    const { api } = await renderReview({ points: 200 });
    await pressControl("Approve");

    expect(screen.getByText("Ramesh Patil earns 200 points.")).toBeOnTheScreen();
    expect(getDecisions(api)).toEqual([]);
  });

  test("opens the next pending sale", async () => {
    const api = new FakeApi();
    const nextSale = api.addSale({ invoiceNumber: "INV-2001", allowedActions: ["review"] });
    await renderReview(
      { reviewQueue: { position: 1, pendingCount: 2, nextSaleId: nextSale.id } },
      api,
    );
    await approveSale();

    expect(getDecisions(api)).toEqual([{ decision: "approve" }]);
    expect(screen.getByText("INV-2001")).toBeOnTheScreen();
  });

  test("the last pending sale returns to the empty queue", async () => {
    await renderReview();
    await approveSale();

    expect(screen.getByRole("heading", { name: "No sales to review" })).toBeOnTheScreen();
  });

  test("names a serial that another approval took meanwhile", async () => {
    const { api } = await renderReview();
    const params = { serial: "K7A2290988" };
    api.setError(REVIEW_ROUTE, { status: 422, code: "duplicate_serial", params });
    await approveSale();

    expect(screen.getByRole("alert", { name: /K7A2290988 is already on/ })).toBeOnTheScreen();
  });
});

describe("rejecting", () => {
  test("requires a reason", async () => {
    const { api } = await renderReview();
    await pressControl("Reject");
    await fillField("Reason", "  ");
    await pressControl("Reject");

    expect(screen.getByRole("alert", { name: /Choose or type a reason/ })).toBeOnTheScreen();
    expect(getDecisions(api)).toEqual([]);
  });

  test("sends a preset reason", async () => {
    const { api } = await renderReview();
    await pressControl("Reject");
    await pressControl("Wrong serial number", "radio");
    await pressControl("Reject");

    expect(getDecisions(api)).toEqual([{ decision: "reject", reason: "Wrong serial number" }]);
  });
});

describe("losing the connection", () => {
  test("replaces the decision buttons with a notice", async () => {
    const { services } = await renderReview();
    act(() => services.connectivity.setOnline(false));

    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
  });

  test("keeps a typed rejection reason", async () => {
    const { services } = await renderReview();
    await pressControl("Reject");
    await fillField("Reason", "Stamp is missing");
    act(() => services.connectivity.setOnline(false));

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Stamp is missing");
  });
});

test("a decision returns to the next sale when it is already open below", async () => {
  const api = new FakeApi();
  const otherSale = api.addSale({
    allowedActions: ["review"],
    reviewQueue: { position: 2, pendingCount: 2, nextSaleId: "first-sale" },
  });
  await renderReview(
    { id: "first-sale", warnings: [{ type: "duplicate_file", serial: null, otherSale }] },
    api,
  );
  await pressControl("Compare");
  await approveSale();

  await pressControl("Back");

  expect(screen.getByRole("heading", { name: "Approvals" })).toBeOnTheScreen();
});
