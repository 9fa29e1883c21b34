import { screen } from "@testing-library/react-native";

import { FakeApi } from "../api/FakeApi";
import { fillField, pressControl, takePhoto } from "./actions";
import { advanceTime, openScreen, renderApp } from "./renderApp";

export async function renderSaleForm() {
  const api = new FakeApi();
  const lead = api.addLead({ pointsPerTyre: 50 });
  const app = await renderApp({ api });
  await openScreen("RecordSale", { leadId: lead.id });
  return { ...app, lead };
}

function getSerialLabel(tyreNumber: number) {
  return `Tyre ${tyreNumber}: serial number or photo`;
}

export function getSerialField(tyreNumber: number) {
  return screen.getByLabelText(getSerialLabel(tyreNumber));
}

/** Also runs the serial check's debounce delay and request. */
export async function typeSerial(tyreNumber: number, serial: string) {
  await fillField(getSerialLabel(tyreNumber), serial);
  await advanceTime(300);
  await advanceTime();
}

export async function fillInvoice() {
  await fillField("Invoice number", "ST/26-27/0412");
  await fillField("Amount", "₹ 8,400");
  await takePhoto("Invoice photo");
}

export function submitSale() {
  return pressControl(/^Submit/);
}
