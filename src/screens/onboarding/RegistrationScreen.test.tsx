import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { advanceTime, renderApp } from "../../../dev/testing/renderApp";
import { renderRegistration, signInWithPhone } from "../../../dev/testing/renderRegistration";

async function renderFilledForm() {
  const app = await renderRegistration();
  await pressControl("Use my location");
  await pressControl("Take shop photo");
  await pressControl("Take photo");
  await fillField("Shop name", " Patil Tyre Works ");
  await fillField("Owner name", "Ramesh Patil");
  await fillField("Shop address", "Old Highway, Chinchwad");
  await fillField("Pincode", "४११ ०१९");
  await advanceTime(500);
  return app;
}

async function returnToSignIn() {
  await pressControl("Back");
  await pressControl("Back to sign-in");
}

test("submits normalised values and opens Awaiting approval", async () => {
  const { api } = await renderFilledForm();
  await fillField("Second number", "098765 00012");

  await pressControl("Submit for approval");

  expect(api.getRequests("POST /registrations")[0]?.body).toEqual({
    shopName: "Patil Tyre Works",
    ownerName: "Ramesh Patil",
    address: "Old Highway, Chinchwad",
    pincode: "411019",
    secondaryPhone: "+919876500012",
    lat: 18.6298,
    lng: 73.7997,
    locationAccuracyM: 12,
    isLocationManual: false,
    photoUrl: [...api.database.mediaUrls].at(-1),
    languageCode: "en",
  });
  expect(screen.getByRole("heading", { name: "Awaiting approval" })).toBeOnTheScreen();
});

test("an empty form marks every field but the second number", async () => {
  await renderRegistration();

  await pressControl("Submit for approval");

  expect(screen.getAllByRole("alert")).toHaveLength(6);
});

test("a retry after a failed submission needs no new input or upload", async () => {
  const { api } = await renderFilledForm();
  api.setError("POST /registrations", "network_error");
  await pressControl("Submit for approval");

  api.setError("POST /registrations", null);
  await pressControl("Submit for approval");

  expect(screen.getByRole("heading", { name: "Awaiting approval" })).toBeOnTheScreen();
  expect(api.getRequests("POST /media")).toHaveLength(1);
});

test.each([
  ["POST /media", "corrupt_image", {}, /photo is damaged/],
  ["POST /registrations", "media_not_found", { field: "photoUrl" }, /did not reach us/],
] as const)("a %s error %s appears on the photo field", async (route, code, params, expected) => {
  const { api } = await renderFilledForm();
  api.setError(route, { status: 422, code, params });

  await pressControl("Submit for approval");

  expect(screen.getByRole("alert", { name: expected })).toBeOnTheScreen();
});

test("the text, location and photo survive a restart", async () => {
  const { api, services, runtime } = await renderFilledForm();

  runtime.stop();
  screen.unmount();
  await renderApp({ account: null, api, services });

  expect(screen.getByLabelText("Owner name")).toHaveDisplayValue("Ramesh Patil");
  expect(screen.getByText("Accurate to 12 m")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "View: Shop photo" })).toBeOnTheScreen();
});

test("the draft is deleted after the submission", async () => {
  const { store } = await renderFilledForm();

  await pressControl("Submit for approval");

  expect(store.getState().drafts.items).toEqual([]);
});

test.each([
  ["9876500011", "Patil Tyre Works"],
  ["9876500099", ""],
])("after a return to sign-in, the shop name for %s is %j", async (phone, expected) => {
  await renderRegistration();
  await fillField("Shop name", "Patil Tyre Works");

  await returnToSignIn();
  await signInWithPhone(phone);

  expect(screen.getByLabelText("Shop name")).toHaveDisplayValue(expected);
});
