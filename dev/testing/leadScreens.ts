import type { LeadAction, LeadDetail, Role } from "../../src/api/generated";
import { FakeApi } from "../api/FakeApi";
import { fillField, pressControl, takePhoto } from "./actions";
import { advanceTime, openScreen, renderApp } from "./renderApp";

export const LEADER_ACTIONS: LeadAction[] = ["add_follow_up", "allot"];
/** Longer than the input debounce, the draft's write delay and the coalescing of live events. */
const SETTLE_DURATION_MS = 2000;

/** Runs the debounce timers, and then the requests that their state changes start. */
export async function settleApp() {
  await advanceTime(SETTLE_DURATION_MS);
  await advanceTime();
}

export async function renderWithLeads(leads: Partial<LeadDetail>[], role: Role = "expert") {
  const api = new FakeApi();
  leads.forEach((lead) => api.addLead(lead));
  return renderApp({ api, account: { role } });
}

/** Opens the detail screen of a lead with the ID "lead-1". */
export async function renderLeadDetail(lead: Partial<LeadDetail> = {}, role?: Role) {
  const app = await renderWithLeads([{ ...lead, id: "lead-1" }], role);
  await openScreen("LeadDetail", { leadId: "lead-1" });
  return app;
}

export async function renderNewLead(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openScreen("NewLead");
  return app;
}

export async function fillLeadForm({ hasPhoto = true } = {}) {
  await fillField("Name", " Farida Khan ");
  await fillField("Mobile number", "+91 98765-00011");
  await pressControl("Car", "radio");
  await fillField("Vehicle number", "mh 14 gh 0452");
  if (hasPhoto) await takePhoto("Take vehicle photo");
  await pressControl("Worn", "radio");
  await pressControl("Mark the rest good");
  await pressControl("Hot", "radio");
}
