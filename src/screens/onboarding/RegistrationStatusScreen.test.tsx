import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { buildShop } from "../../../dev/testing/adminFactories";
import { advanceTime, renderApp } from "../../../dev/testing/renderApp";

const PENDING_ACCOUNT = { status: "pending", shop: buildShop() } as const;
const REJECTED_ACCOUNT = {
  status: "rejected",
  shop: buildShop({ rejectionReason: "Address is incomplete" }),
} as const;

test("an approval opens the Home tab without a restart", async () => {
  const { api } = await renderApp({ account: PENDING_ACCOUNT });

  api.database.accounts.forEach((account) => Object.assign(account, { status: "active" }));
  api.publishEvent("account_changed");
  await advanceTime(2000);

  expect(screen.getByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test.each(["Notifications", "Language", "My shop", "Privacy", "Delete account"])(
  "a pending expert can open %s",
  async (name) => {
    await renderApp({ account: PENDING_ACCOUNT });

    await pressControl(name);

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  },
);

test("a rejected expert sees the reason", async () => {
  await renderApp({ account: REJECTED_ACCOUNT });

  expect(screen.getByRole("heading", { name: "Registration rejected" })).toBeOnTheScreen();
  expect(screen.getByText("Address is incomplete")).toBeOnTheScreen();
});

test("a resubmission keeps the values that were not edited", async () => {
  const { api } = await renderApp({ account: REJECTED_ACCOUNT });

  await pressControl("Edit and resubmit");
  await fillField("Shop address", "Shop 4, Old Highway");
  await pressControl("Submit for approval");

  expect(api.getRequests("PUT /registrations/me")[0]?.body).toMatchObject({
    shopName: "Patil Tyre Works",
    address: "Shop 4, Old Highway",
    lat: 18.6298,
    photoUrl: "/media/shop.jpg",
  });
  expect(screen.getByRole("heading", { name: "Awaiting approval" })).toBeOnTheScreen();
});
