import { act, screen } from "@testing-library/react-native";

import { FakeApi } from "../../../dev/api/FakeApi";
import { createFakeServices, type FakeServices } from "../../../dev/fakes/createFakeServices";
import { pressControl } from "../../../dev/testing/actions";
import { buildNotification, setNotifications } from "../../../dev/testing/notificationFactory";
import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";
import { navigationRef } from "../../navigation/navigationRef";

const PERMISSION_TITLE = "Turn on notifications";

let api: FakeApi;
let services: FakeServices;

async function openNotifications(...items) {
  setNotifications(api, items);
  await renderApp({ api, services });
  await openScreen("Notifications");
}

function getReadRequestBodies() {
  return api.getRequests("POST /notifications/reads").map(({ body }) => body);
}

beforeEach(() => {
  api = new FakeApi();
  services = createFakeServices(api.transport);
});

describe("list", () => {
  it("opens from the bell, which announces the unread count", async () => {
    setNotifications(api, [buildNotification(), buildNotification({ readAt: "2027-01-08" })]);
    await renderApp({ api, services });

    await pressControl("Notifications, unread: 1");

    expect(screen.getAllByText("New lead for you")).toHaveLength(2);
  });

  it("shows an empty state", async () => {
    await openNotifications();

    expect(screen.getByText("No notifications yet")).toBeOnTheScreen();
  });

  it("holds the notifications when permission is denied", async () => {
    services.notifications.permission.status = "blocked";

    await openNotifications(buildNotification());

    expect(screen.getByText("Anita is waiting for your call.")).toBeOnTheScreen();
  });

  it("opens the sale of a notification that also names its lead", async () => {
    const { id: saleId, leadId } = api.addSale();
    await openNotifications(buildNotification({ type: "sale_submitted", leadId, saleId }));

    await pressControl(/Sale to review/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "SaleDetail",
      params: { saleId },
    });
  });

  it("marks a pressed notification as read", async () => {
    const item = buildNotification({ type: "registration_approved" });
    await openNotifications(item);

    await pressControl(/Your shop is approved/);

    expect(getReadRequestBodies()).toEqual([{ ids: [item.id] }]);
  });

  it("leads from a registration decision to the first screen", async () => {
    await openNotifications(buildNotification({ type: "registration_approved" }));

    await pressControl(/Your shop is approved/);

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  it("marks all notifications as read", async () => {
    await openNotifications(buildNotification());

    await pressControl("Mark all as read");

    expect(getReadRequestBodies()).toEqual([{ ids: null }]);
  });
});

describe("a tap on a system notification", () => {
  let leadId: string;
  const tapNotification = () =>
    services.notifications.tapNotification({ notificationId: null, leadId, saleId: null });

  beforeEach(() => {
    leadId = api.addLead().id;
  });

  it("opens the lead in a running app", async () => {
    await renderApp({ api, services });

    act(tapNotification);
    await advanceTime();

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "LeadDetail",
      params: { leadId },
    });
  });

  it("does not open the visible lead a second time", async () => {
    await renderApp({ api, services });
    await openScreen("LeadDetail", { leadId });

    act(tapNotification);
    await advanceTime();
    await pressControl("Back");

    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  it("opens the lead from a cold start", async () => {
    tapNotification();

    await renderApp({ api, services });

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "LeadDetail",
      params: { leadId },
    });
  });
});

describe("permission card", () => {
  beforeEach(() => {
    services.notifications.permission.status = "undetermined";
  });

  it("disappears from Home once permission is granted", async () => {
    await renderApp({ api, services });

    await pressControl("Allow");

    expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();
  });

  it("stays on the Notifications screen only, after Not now", async () => {
    await renderApp({ api, services });

    await pressControl("Not now");
    expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();

    await openScreen("Notifications");
    expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
  });

  it("opens Settings when the system no longer prompts", async () => {
    services.notifications.permission.status = "blocked";
    await openNotifications();

    await pressControl("Open Settings");

    expect(services.device.openedUrls).toEqual(["app-settings:"]);
  });
});
