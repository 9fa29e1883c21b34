import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressControl, takePhoto } from "../../../dev/testing/actions";
import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";
import {
  fillInvoice,
  getSerialField,
  renderSaleForm,
  submitSale,
  typeSerial,
} from "../../../dev/testing/saleForm";

const SERIAL = "K7A2291045";
const SERIAL_CHECK = "GET /sales/serial-check";

beforeEach(() => jest.setSystemTime(Date.parse("2026-06-15T06:30:00Z")));

describe("submitting", () => {
  test("sends normalised values and opens the sale", async () => {
    const { api, lead } = await renderSaleForm();
    await pressControl("One tyre more");
    await typeSerial(1, "k7a-229 1045");
    await takePhoto("Take a photo of tyre 2");
    await fillInvoice();
    await submitSale();

    expect(api.getRequests("POST /sales").map(({ body }) => body)).toMatchObject([
      {
        leadId: lead.id,
        isBrandTyre: true,
        quantity: 2,
        tyres: [
          { serial: SERIAL, photoUrls: [] },
          { serial: null, photoUrls: [expect.stringMatching(/\.jpg$/)] },
        ],
        invoiceNumber: "ST/26-27/0412",
        invoiceDate: "2026-06-15",
        amount: 8400,
      },
    ]);
    expect(screen.getByText("Awaiting approval")).toBeOnTheScreen();
  });

  test("offline queues the sale and opens it", async () => {
    const { services } = await renderSaleForm();
    act(() => services.connectivity.setOnline(false));
    await typeSerial(1, SERIAL);
    await fillInvoice();
    await submitSale();

    expect(screen.getByText("Goes when the network is back")).toBeOnTheScreen();
  });

  test("is blocked by a tyre without proof", async () => {
    const { api } = await renderSaleForm();
    await fillInvoice();
    await submitSale();

    expect(screen.getByRole("alert", { name: /Add a serial number or a photo/ })).toBeOnTheScreen();
    expect(api.getRequests("POST /sales")).toEqual([]);
  });

  test("keeps the form when the phone's storage fails", async () => {
    const { services } = await renderSaleForm();
    await typeSerial(1, SERIAL);
    await fillInvoice();
    // redux-persist logs the failed write.
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    services.keyValueStorage.beforeWrite = () => Promise.reject(new Error("SQLITE_FULL"));
    await submitSale();
    await advanceTime(1000);
    consoleError.mockRestore();

    expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(getSerialField(1)).toHaveDisplayValue(SERIAL);
  });
});

describe("the submit button", () => {
  test("names the points that the quantity would earn", async () => {
    await renderSaleForm();
    await pressControl("One tyre more");

    expect(screen.getByRole("button", { name: "Submit · 100 points if approved" })).toBeEnabled();
  });

  test("names no points for another brand", async () => {
    await renderSaleForm();
    await pressControl("No", "radio");

    expect(screen.getByRole("button", { name: "Submit for approval" })).toBeEnabled();
  });
});

describe("the quantity", () => {
  test("stays between 1 and 10", async () => {
    await renderSaleForm();
    expect(screen.getByRole("button", { name: "One tyre less" })).toBeDisabled();

    for (let quantity = 1; quantity < 10; quantity += 1) await pressControl("One tyre more");

    expect(getSerialField(10)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "One tyre more" })).toBeDisabled();
  });

  test("can be lowered and raised without losing a tyre's proof", async () => {
    await renderSaleForm();
    await pressControl("One tyre more");
    await typeSerial(2, SERIAL);
    await takePhoto("Take a photo of tyre 2");
    await pressControl("One tyre less");
    await pressControl("One tyre more");

    expect(getSerialField(2)).toHaveDisplayValue(SERIAL);
    expect(screen.getByRole("button", { name: "View: Tyre 2" })).toBeOnTheScreen();
  });
});

describe("a tyre's photos", () => {
  test("clear its missing proof error", async () => {
    await renderSaleForm();
    await submitSale();
    await takePhoto("Take a photo of tyre 1");

    expect(screen.queryByText("Add a serial number or a photo.")).toBeNull();
  });

  test("are limited to four", async () => {
    await renderSaleForm();
    for (let count = 0; count < 4; count += 1) await takePhoto("Take a photo of tyre 1");

    expect(screen.getAllByRole("button", { name: "View: Tyre 1" })).toHaveLength(4);
    expect(screen.getByRole("button", { name: "Take a photo of tyre 1" })).toBeDisabled();
  });

  test("are removed one at a time", async () => {
    await renderSaleForm();
    await takePhoto("Take a photo of tyre 1");
    await takePhoto("Add photo");
    await pressControl("Remove: Tyre 1");

    expect(screen.getAllByRole("button", { name: "View: Tyre 1" })).toHaveLength(1);
  });
});

describe("a serial", () => {
  test("can be scanned", async () => {
    const { services } = await renderSaleForm();
    await pressControl("Scan the barcode of tyre 1");
    act(() => services.camera.scanBarcode({ type: "code128", data: SERIAL }));
    await advanceTime();

    expect(getSerialField(1)).toHaveDisplayValue(SERIAL);
  });

  test("is confirmed as unused by the server", async () => {
    await renderSaleForm();
    await typeSerial(1, SERIAL);

    expect(screen.getByLabelText("This serial number is unused")).toBeOnTheScreen();
  });

  test("on an approved sale is named before submitting", async () => {
    const { api } = await renderSaleForm();
    api.setResponse(SERIAL_CHECK, { isDuplicate: true });
    await typeSerial(1, SERIAL);

    expect(screen.getByRole("alert", { name: /K7A2291045 is already on/ })).toBeOnTheScreen();
  });

  test("on an approved sale blocks submitting", async () => {
    const { api } = await renderSaleForm();
    api.setResponse(SERIAL_CHECK, { isDuplicate: true });
    await typeSerial(1, SERIAL);
    await fillInvoice();
    await submitSale();

    expect(api.getRequests("POST /sales")).toEqual([]);
  });

  test("whose check never answers does not delay submitting", async () => {
    const { api } = await renderSaleForm();
    api.setError(SERIAL_CHECK, "no_response");
    await typeSerial(1, SERIAL);
    await fillInvoice();
    await submitSale();

    expect(api.getRequests("POST /sales")).toHaveLength(1);
  });

  test("is checked once, when typing pauses", async () => {
    const { api } = await renderSaleForm();
    fireEvent.changeText(getSerialField(1), SERIAL.slice(0, -1));
    await typeSerial(1, SERIAL);

    expect(api.getRequests(SERIAL_CHECK).map(({ query }) => query)).toEqual([{ serial: SERIAL }]);
  });

  test("that is too short is reported on blur, not while typing", async () => {
    await renderSaleForm();
    fireEvent(getSerialField(1), "focus");
    await typeSerial(1, "K7A");
    expect(screen.queryByRole("alert")).toBeNull();

    fireEvent(getSerialField(1), "blur");

    expect(screen.getByRole("alert", { name: /8 to 20/ })).toBeOnTheScreen();
  });

  test("that was repeated is valid again once the earlier tyre changes", async () => {
    await renderSaleForm();
    await pressControl("One tyre more");
    await typeSerial(1, SERIAL);
    await typeSerial(2, SERIAL);
    await submitSale();
    expect(screen.getByRole("alert", { name: /entered twice/ })).toBeOnTheScreen();

    await typeSerial(1, "K7A2291046");

    expect(screen.queryByRole("alert", { name: /entered twice/ })).toBeNull();
  });
});

describe("the invoice", () => {
  test("can be a PDF", async () => {
    await renderSaleForm();
    await pressControl("Invoice PDF");

    expect(screen.getByRole("button", { name: "View: Invoice PDF" })).toBeOnTheScreen();
  });

  test("date can be chosen up to today", async () => {
    await renderSaleForm();
    await pressControl("Invoice date: 15 Jun 2026");
    expect(screen.getByRole("button", { name: "16 Jun 2026" })).toBeDisabled();

    await pressControl("12 Jun 2026");

    expect(screen.getByRole("button", { name: "Invoice date: 12 Jun 2026" })).toBeOnTheScreen();
  });
});

describe("the draft", () => {
  test("survives a restart with its photos", async () => {
    const { api, services, runtime, lead } = await renderSaleForm();
    await typeSerial(1, SERIAL);
    await fillInvoice();
    await advanceTime(1000);
    runtime.stop();
    screen.unmount();

    await renderApp({ api, services, account: null });
    await openScreen("RecordSale", { leadId: lead.id });

    expect(getSerialField(1)).toHaveDisplayValue(SERIAL);
    expect(screen.getByRole("button", { name: "View: Invoice photo" })).toBeOnTheScreen();
  });

  test("belongs to one lead", async () => {
    const { api } = await renderSaleForm();
    await typeSerial(1, SERIAL);
    await pressControl("Back");
    await openScreen("RecordSale", { leadId: api.addLead().id });

    expect(getSerialField(1)).toHaveDisplayValue("");
  });

  test("is cleared by submitting", async () => {
    const { lead } = await renderSaleForm();
    await typeSerial(1, SERIAL);
    await fillInvoice();
    await submitSale();
    await openScreen("RecordSale", { leadId: lead.id });

    expect(getSerialField(1)).toHaveDisplayValue("");
  });

  test("is not written by opening the form", async () => {
    await renderSaleForm();
    await advanceTime(1000);

    expect(screen.queryByText("Draft saved")).toBeNull();
  });
});
