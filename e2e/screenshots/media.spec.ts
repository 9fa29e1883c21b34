import { openTab, pressButton } from "../support/actions";
import { disconnectNetwork, returnToApp, setDeviceState } from "../support/device";
import { test } from "./fixtures";

test("camera and its permission states", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.expert, {
    device: { cameraPermission: "undetermined", promptResult: "denied", isCameraAvailable: false },
  });
  await pressButton(page, t("tabs.newLead"));
  await pressButton(page, t("photoSubjects.vehicle.action"));
  await captureScreen(page, "media-camera-permission");
  await pressButton(page, t("permissions.allow"));
  await captureScreen(page, "media-camera-denied");
  await pressButton(page, t("permissions.openSettings"));
  await setDeviceState(page, { cameraPermission: "granted" });
  await returnToApp(page);
  await page.getByRole("heading", { name: t("camera.unavailableTitle") }).waitFor();
  await captureScreen(page, "media-camera-unavailable");
  await setDeviceState(page, { isCameraAvailable: true });
  await pressButton(page, t("common.retry"));
  await captureScreen(page, "media-camera");
  await pressButton(page, t("camera.shutter"));
  await page.getByRole("button", { name: t("attachments.retake") }).scrollIntoViewIfNeeded();
  await captureScreen(page, "media-photo-field");
  await pressButton(page, t("attachments.view", { label: t("photoSubjects.vehicle.title") }));
  await captureScreen(page, "media-viewer");
});

test("scanner and attachments", async ({ openApp, programme, t, captureScreen }) => {
  await programme.createLead();
  const page = await openApp(programme.dealer, {
    device: { barcode: { type: "ean13", data: "8901234567890" } },
  });
  await pressButton(page, t("notifications.bellUnread", { unreadCount: 1 }));
  await page.getByText(t("notificationTypes.lead_allotted.title")).click();
  await pressButton(page, t("saleForm.title"));
  await pressButton(page, t("saleForm.scanBarcode", { number: 1 }));
  await page.getByText(t("scanner.notSerial")).waitFor();
  await captureScreen(page, "media-scanner");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("saleForm.takeTyrePhoto", { number: 1 }));
  await pressButton(page, t("camera.shutter"));
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, t("saleForm.invoicePdf"));
  const pdf = { name: "bill.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.4") };
  await (await fileChooser).setFiles(pdf);
  await captureScreen(page, "media-attachments");
  await pressButton(page, t("attachments.view", { label: t("saleForm.invoicePdf") }));
  await captureScreen(page, "media-viewer-pdf");
});

test("viewer with several proofs", async ({ openApp, programme, t, captureScreen }) => {
  const photoUrls = [await programme.uploadPhoto(programme.dealer.api, "tyre")];
  const lead = await programme.createLead();
  await programme.createSale(lead.id, { quantity: 1, tyres: [{ photoUrls }] });
  const page = await openApp(programme.leader);
  const invoiceLabel = t("attachments.view", { label: t("sale.invoice") });
  await openTab(page, t("tabs.approvals"));
  await page.getByText(lead.customerName).click();
  await pressButton(page, invoiceLabel);
  await page.getByRole("img", { name: t("sale.invoice") }).waitFor();
  await captureScreen(page, "media-viewer-proofs");
  await pressButton(page, t("attachments.next"));
  await page.getByRole("img", { name: t("sale.tyre", { number: 1 }) }).dblclick({ force: true });
  await captureScreen(page, "media-viewer-zoomed");
  await pressButton(page, t("common.close"));
  await disconnectNetwork(page);
  await pressButton(page, invoiceLabel);
  await captureScreen(page, "media-viewer-offline");
});
