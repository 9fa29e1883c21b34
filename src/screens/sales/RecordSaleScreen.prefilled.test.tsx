import { act, screen } from "@testing-library/react-native";

import { type Failure, FakeApi } from "../../../dev/api/FakeApi";
import { buildSaleContent } from "../../../dev/api/inputFactories";
import { fillField, pressControl } from "../../../dev/testing/actions";
import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";
import { fillInvoice, getSerialField, submitSale, typeSerial } from "../../../dev/testing/saleForm";
import { saveEntry } from "../../store/outboxThunks";

const DUPLICATE_SERIAL: Failure = {
  status: 422,
  code: "duplicate_serial",
  params: { field: "tyres.0.serial", serial: "K7A2290980" },
};

async function renderFailedSaleForm(route: string, failure: Failure) {
  const api = new FakeApi();
  const lead = api.addLead();
  const { store, services } = await renderApp({ api });
  api.setError(route, failure);
  const saleId = await act(() =>
    store.dispatch(saveEntry(buildSaleContent(services.files, lead.id))),
  );
  await advanceTime();
  api.setError(route, null);
  await openScreen("SaleDetail", { saleId });
  await pressControl("Fix");
  return { api, saleId };
}

async function renderRejectedSaleForm() {
  const api = new FakeApi();
  const sale = api.addSale({
    leadId: api.addLead().id,
    status: "rejected",
    rejectReason: "Invoice does not match",
    allowedActions: ["resubmit"],
  });
  await renderApp({ api });
  await openScreen("SaleDetail", { saleId: sale.id });
  await pressControl("Fix and resubmit");
  return { api, sale };
}

describe("fixing a failed outbox entry", () => {
  test("marks the field that the server named", async () => {
    await renderFailedSaleForm("POST /sales", DUPLICATE_SERIAL);

    expect(getSerialField(1)).toHaveDisplayValue("K7A2290980");
    expect(screen.getByRole("alert", { name: /K7A2290980 is already on/ })).toBeOnTheScreen();
  });

  test("dismisses the failure toast", async () => {
    await renderFailedSaleForm("POST /sales", DUPLICATE_SERIAL);
    await advanceTime(1000);

    expect(screen.queryByText(/^The sale to .* was not sent$/)).toBeNull();
  });

  test("clears the mark when that field changes", async () => {
    await renderFailedSaleForm("POST /sales", DUPLICATE_SERIAL);
    await typeSerial(1, "K7A2291045");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("sends the corrected sale under the same ID", async () => {
    const { api, saleId } = await renderFailedSaleForm("POST /sales", DUPLICATE_SERIAL);
    await typeSerial(1, "K7A2291045");
    await submitSale();

    expect([...api.database.sales.values()]).toMatchObject([
      { id: saleId, tyres: [{ serial: "K7A2291045" }], invoiceNumber: "INV-1042" },
    ]);
    expect(screen.getByText("Awaiting approval")).toBeOnTheScreen();
  });

  test("asks for a new invoice when its upload was invalid", async () => {
    await renderFailedSaleForm("POST /media", { status: 415, code: "unsupported_file_type" });

    expect(screen.getByRole("alert", { name: /not a photo or a real PDF/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Invoice photo" })).toBeOnTheScreen();
  });

  test("asks before discarding edits", async () => {
    await renderFailedSaleForm("POST /sales", DUPLICATE_SERIAL);
    await typeSerial(1, "K7A2291045");
    await pressControl("Back");

    expect(screen.getByRole("heading", { name: "Discard what you entered?" })).toBeOnTheScreen();
  });
});

describe("resubmitting a rejected sale", () => {
  test("shows the rejection reason in the form", async () => {
    await renderRejectedSaleForm();

    expect(screen.getByRole("heading", { name: "Record sale" })).toBeOnTheScreen();
    expect(screen.getByText("Invoice does not match")).toBeOnTheScreen();
  });

  test("replaces the rejected sale's screen", async () => {
    await renderRejectedSaleForm();
    await submitSale();
    await pressControl("Back");

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("stays open below a sale that is recorded on another lead", async () => {
    const { api } = await renderRejectedSaleForm();
    await openScreen("LeadDetail", { leadId: api.addLead({ id: "other-lead" }).id });
    await pressControl("Record sale");
    await typeSerial(1, "K7A2291046");
    await fillInvoice();
    await submitSale();

    await pressControl("Back");
    await pressControl("Back");

    expect(screen.getByText("Invoice does not match")).toBeOnTheScreen();
  });

  test("sends a new sale that reuses the uploaded proof", async () => {
    const { api, sale } = await renderRejectedSaleForm();
    await fillField("Amount", "9,100");
    await submitSale();

    expect([...api.database.sales.values()]).toMatchObject([
      { id: sale.id, status: "rejected" },
      {
        replacesSaleId: sale.id,
        amount: 9100,
        tyres: sale.tyres,
        invoiceFileUrl: sale.invoiceFileUrl,
      },
    ]);
    expect(api.getRequests("POST /media")).toEqual([]);
  });
});
