import { act, screen } from "@testing-library/react-native";

import { buildLeadContent } from "../../../dev/api/inputFactories";
import { fillField, pressControl, takePhoto } from "../../../dev/testing/actions";
import { fillLeadForm, renderNewLead, settleApp } from "../../../dev/testing/leadScreens";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";
import { saveEntry } from "../../store/outboxThunks";

const DUPLICATE_WARNING = "This lead may already exist";

describe("saving", () => {
  test("sends normalised values", async () => {
    const { api } = await renderNewLead();
    await fillLeadForm();
    await fillField("Tread depth", "२.५");
    await pressControl("165/80R14", "radio");

    await pressControl("Save lead");

    expect(api.getRequests("POST /leads")[0]?.body).toMatchObject({
      customerName: "Farida Khan",
      customerPhone: "+919876500011",
      vehicleType: "car",
      regNumber: "MH14GH0452",
      makeModel: null,
      tyreSize: "165/80R14",
      category: "hot",
      tyreConditions: [
        { position: "front_left", condition: "worn", treadMm: 2.5 },
        { position: "front_right", condition: "good", treadMm: null },
        { position: "rear_left", condition: "good", treadMm: null },
        { position: "rear_right", condition: "good", treadMm: null },
      ],
    });
  });

  test("opens Lead detail although no request is answered", async () => {
    const { api } = await renderNewLead();
    api.setError("*", "no_response");
    await fillLeadForm();

    await pressControl("Save lead");

    expect(screen.getByRole("heading", { name: "Farida Khan" })).toBeOnTheScreen();
  });

  test("is blocked without a photo", async () => {
    const { api } = await renderNewLead();
    await fillLeadForm({ hasPhoto: false });

    await pressControl("Save lead");

    expect(screen.getByRole("alert", { name: /Add a photo of the vehicle/ })).toBeOnTheScreen();
    expect(api.getRequests("POST /leads")).toEqual([]);
  });

  test("keeps the form when the phone's storage is full", async () => {
    const { services } = await renderNewLead();
    await fillLeadForm();
    // redux-persist logs each failed write.
    const logError = jest.spyOn(console, "error").mockImplementation();
    services.keyValueStorage.beforeWrite = () => Promise.reject(new Error("Disk full."));

    await pressControl("Save lead");
    await settleApp();
    logError.mockRestore();

    expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Vehicle number")).toHaveDisplayValue("mh 14 gh 0452");
  });
});

test("tells the expert to let the customer know that a dealer will call", async () => {
  await renderNewLead();
  expect(screen.getByText("Let the customer know that a dealer will call.")).toBeOnTheScreen();
});

describe("the draft", () => {
  test("restores the text, tyres and photo after a restart", async () => {
    const { api, services, runtime } = await renderNewLead();
    await fillLeadForm();
    await settleApp();
    runtime.stop();
    screen.unmount();

    await renderNewLead({ api, services, account: null });

    expect(screen.getByLabelText("Vehicle number")).toHaveDisplayValue("mh 14 gh 0452");
    expect(screen.getByRole("radio", { name: "Front left, Worn" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retake" })).toBeOnTheScreen();
  });

  test("includes a tyre condition that was the last edit", async () => {
    await renderNewLead();
    await pressControl("Car", "radio");
    await settleApp();
    await pressControl("Damaged", "radio");

    await pressControl("Back");
    await openScreen("NewLead");

    expect(screen.getByRole("radio", { name: "Front left, Damaged" })).toBeOnTheScreen();
  });

  test("is discarded by Start over", async () => {
    await renderNewLead();
    await fillField("Name", "Farida Khan");
    await pressControl("Back");
    await openScreen("NewLead");

    await pressControl("Start over");
    await pressControl("Discard");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  });

  test("is not created by opening the form", async () => {
    await renderNewLead();
    await settleApp();
    expect(screen.queryByText("Draft saved")).toBeNull();
  });

  test("is cleared by saving the lead", async () => {
    await renderNewLead();
    await fillLeadForm();
    await pressControl("Save lead");
    await settleApp();

    await openScreen("NewLead");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  });
});

describe("the duplicate warning", () => {
  async function fillDuplicateLead() {
    const { api } = await renderNewLead();
    api.setResponse("POST /leads/duplicate-check", { isDuplicate: true });
    await fillLeadForm();
    await settleApp();
    return api;
  }

  test("appears before saving", async () => {
    await fillDuplicateLead();
    expect(screen.getByText(DUPLICATE_WARNING)).toBeOnTheScreen();
  });

  test("disappears when the vehicle number changes", async () => {
    await fillDuplicateLead();
    await fillField("Vehicle number", "MH14GH0453");
    expect(screen.queryByText(DUPLICATE_WARNING)).toBeNull();
  });

  test("appears on reconnection for a form filled in offline", async () => {
    const { api, services } = await renderNewLead();
    api.setResponse("POST /leads/duplicate-check", { isDuplicate: true });
    act(() => services.connectivity.setOnline(false));
    await fillLeadForm();
    await settleApp();

    act(() => services.connectivity.setOnline(true));
    await settleApp();

    expect(screen.getByText(DUPLICATE_WARNING)).toBeOnTheScreen();
  });

  test("still lets the lead be saved", async () => {
    const api = await fillDuplicateLead();

    await pressControl("Save lead");
    await pressControl("Save anyway");

    expect(api.getRequests("POST /leads")).toHaveLength(1);
  });
});

describe("fixing a refused lead", () => {
  async function openRefusedLead() {
    const { api, services, store } = await renderApp();
    api.setError("POST /media", { status: 422, code: "corrupt_image" });
    const leadId = await act(() => store.dispatch(saveEntry(buildLeadContent(services.files))));
    await openScreen("LeadDetail", { leadId });
    api.setError("POST /media", null);
    await openScreen("NewLead", { entryId: leadId });
    return { api, leadId };
  }

  test("marks the refused field", async () => {
    await openRefusedLead();
    expect(screen.getByRole("alert", { name: /This photo is damaged/ })).toBeOnTheScreen();
  });

  test("sends the lead under its original ID", async () => {
    const { api, leadId } = await openRefusedLead();

    await takePhoto("Retake");
    await pressControl("Save lead");

    expect([...api.database.leads.keys()]).toEqual([leadId]);
  });
});
