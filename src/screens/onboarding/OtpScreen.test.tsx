import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { advanceTime, renderApp } from "../../../dev/testing/renderApp";

const VERIFY_ROUTE = "POST /auth/otp/verify";

async function renderOtpScreen(account = {}) {
  const app = await renderApp({ account: null });
  app.api.signIn(account);
  await fillField("Mobile number", "9876543210");
  await pressControl("Send code");
  return app;
}

test("the sixth digit signs in without a further tap", async () => {
  await renderOtpScreen();
  await fillField("6-digit code", "481207");
  expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("an incomplete code gets an error", async () => {
  await renderOtpScreen();
  await fillField("6-digit code", "481");
  await pressControl("Verify");
  expect(screen.getByRole("alert")).toHaveTextContent(/Enter all 6 digits/);
});

test("a wrong code is cleared and the remaining attempts are shown", async () => {
  const { api } = await renderOtpScreen();
  api.setError(VERIFY_ROUTE, {
    status: 422,
    code: "otp_incorrect",
    params: { remainingAttemptCount: 4 },
  });
  await fillField("6-digit code", "000000");
  expect(screen.getByRole("alert")).toHaveTextContent(/Tries left: 4/);
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("a retry after a failed account request does not verify the used code again", async () => {
  const { api } = await renderOtpScreen();
  api.setError("GET /me", "network_error");
  await fillField("6-digit code", "481207");
  api.setError("GET /me", null);
  await pressControl("Verify");
  expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
  expect(api.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test("resending is offered only after 30 seconds", async () => {
  await renderOtpScreen();
  await advanceTime(29_000);
  expect(screen.queryByRole("button", { name: "Send again" })).toBeNull();
  await advanceTime(1_500);
  expect(screen.getByRole("button", { name: "Send again" })).toBeOnTheScreen();
});

test("the last resend says that none are left", async () => {
  const { api } = await renderOtpScreen();
  api.setResponse("POST /auth/otp/request", { resendAfterSeconds: 30, remainingResendCount: 0 });
  await advanceTime(31_000);
  await pressControl("Send again");
  expect(screen.getByText(/No resends left/)).toBeOnTheScreen();
});

test("an inactive user sees Account disabled", async () => {
  const { api } = await renderOtpScreen();
  api.setError(VERIFY_ROUTE, {
    status: 401,
    code: "inactive",
    params: { supportContact: "help@tyres.example" },
  });
  await fillField("6-digit code", "481207");
  expect(screen.getByText("Account disabled")).toBeOnTheScreen();
  expect(screen.getByText("help@tyres.example")).toBeOnTheScreen();
});
