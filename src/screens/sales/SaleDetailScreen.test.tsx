import { screen } from "@testing-library/react-native";

import { FakeApi } from "../../../dev/api/FakeApi";
import { pressControl } from "../../../dev/testing/actions";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";
import type { Role, SaleDetail } from "../../api/generated";

const APPROVED_SALE: Partial<SaleDetail> = {
  status: "approved",
  quantity: 4,
  points: 200,
  reviewerName: "Kavita Rao",
  reviewedAt: "2026-06-16T10:35:00Z",
};

async function renderSale(sale: Partial<SaleDetail>, role: Role = "expert") {
  const api = new FakeApi();
  const { id: saleId } = api.addSale(sale);
  const app = await renderApp({ api, account: { role } });
  await openScreen("SaleDetail", { saleId });
  return app;
}

test("an approved sale names its reviewer and the time in India", async () => {
  await renderSale(APPROVED_SALE);

  expect(screen.getByText("Kavita Rao")).toBeOnTheScreen();
  expect(screen.getByText(/^16 Jun.*, 4:05 pm$/)).toBeOnTheScreen();
});

test("an approved sale shows how its points were calculated", async () => {
  await renderSale(APPROVED_SALE);

  expect(screen.getByText("4 × 50 = 200")).toBeOnTheScreen();
});

test("a rejected sale shows its reason", async () => {
  await renderSale({ status: "rejected", rejectReason: "Invoice not readable" });

  expect(screen.getByText("Invoice not readable")).toBeOnTheScreen();
});

test("no action is offered unless the server allows it", async () => {
  await renderSale({ status: "rejected", allowedActions: [] });

  expect(screen.queryByRole("button", { name: /resubmit|Approve|Reverse/ })).toBeNull();
});

test("a lead outside the user's scope is not linked", async () => {
  await renderSale({ isLeadVisible: false, vehiclePhotoUrl: null }, "dealer");

  expect(screen.getByText("Anita Deshmukh")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /View lead/ })).toBeNull();
});

test("a PDF invoice opens on the phone", async () => {
  const { services } = await renderSale({ invoiceFileUrl: "/media/invoice.pdf" });
  await pressControl("View: Invoice");
  await pressControl("Open PDF");

  expect(services.fileSharing.openedPdfs).toMatchObject([
    { uri: expect.stringMatching(/\/media\/invoice\.pdf$/) },
  ]);
});

test("a sale outside the user's scope is shown as unavailable", async () => {
  await renderApp();
  await openScreen("SaleDetail", { saleId: "sale-of-another-team" });

  expect(screen.getByRole("heading", { name: "Not available" })).toBeOnTheScreen();
});

describe("a reversal", () => {
  async function openReversalSheet() {
    const app = await renderSale({ ...APPROVED_SALE, allowedActions: ["reverse"] }, "admin");
    await pressControl("Reverse points");
    return app;
  }

  test("states its consequence first", async () => {
    await openReversalSheet();

    expect(screen.getByText(/Ramesh Patil loses 200 points/)).toBeOnTheScreen();
  });

  test("requires a reason", async () => {
    const { api } = await openReversalSheet();
    await pressControl("Reverse points");

    expect(screen.getByRole("alert", { name: /Choose or type a reason/ })).toBeOnTheScreen();
    expect(api.getRequests("POST /sales/{id}/reversal")).toEqual([]);
  });

  test("is shown on the sale with its reason", async () => {
    await openReversalSheet();
    await pressControl("Tyres returned", "radio");
    await pressControl("Reverse points");

    expect(screen.getByText("−200")).toBeOnTheScreen();
    expect(screen.getByText("Tyres returned")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Reverse points" })).toBeNull();
  });
});
