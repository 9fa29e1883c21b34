import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { renderApp } from "../../../dev/testing/renderApp";

const REQUEST_ROUTE = "POST /auth/otp/request";

async function renderSignIn(phone = "98765 43210") {
  const app = await renderApp({ account: null });
  await fillField("Mobile number", phone);
  return app;
}

test("a pasted number is sent in E.164 form", async () => {
  const { api } = await renderSignIn("+91 98765-43210");
  await pressControl("Send code");
  expect(api.getRequests(REQUEST_ROUTE)).toMatchObject([{ body: { phone: "+919876543210" } }]);
});

test("a short number gets an error on its field", async () => {
  await renderSignIn("98765");
  await pressControl("Send code");
  expect(screen.getByRole("alert")).toHaveTextContent(/10-digit mobile number/);
});

test("a double tap requests one code", async () => {
  const { api } = await renderSignIn();
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  await pressControl("Send code");
  expect(api.getRequests(REQUEST_ROUTE)).toHaveLength(1);
});

test("an unreachable server keeps the number and asks for a retry", async () => {
  const { api } = await renderSignIn();
  api.setError(REQUEST_ROUTE, "network_error");
  await pressControl("Send code");
  expect(screen.getByRole("alert")).toHaveTextContent(/Check your network and try again/);
  expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("98765 43210");
});

test("a locked number is told how long to wait", async () => {
  const { api } = await renderSignIn();
  api.setError(REQUEST_ROUTE, {
    status: 429,
    code: "otp_locked",
    params: { retryAfterSeconds: 850 },
  });
  await pressControl("Send code");
  expect(screen.getByRole("alert")).toHaveTextContent(/Try again in 15 min/);
});

test("a code that was already sent can still be entered", async () => {
  const { api } = await renderSignIn();
  api.setError(REQUEST_ROUTE, {
    status: 429,
    code: "otp_resend_too_soon",
    params: { retryAfterSeconds: 12 },
  });
  await pressControl("Send code");
  expect(screen.getByText("Send again in 0:12")).toBeOnTheScreen();
});
