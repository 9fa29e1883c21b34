import { act, screen } from "@testing-library/react-native";
import { useEffect } from "react";

import type { FakeServices } from "../../../dev/fakes/createFakeServices";
import { pressControl } from "../../../dev/testing/actions";
import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";
import { requestScreenResult } from "../../hooks/media/useScreenResult";
import { navigationRef } from "../../navigation/navigationRef";
import { foregroundChanged } from "../../store/connectivitySlice";
import type { AppStore } from "../../store/store";

let services: FakeServices;
let store: AppStore;
const onResult = jest.fn();

async function requestResult(routeName, params = {}) {
  act(() => {
    requestScreenResult((requestId) =>
      navigationRef.navigate(routeName, { requestId, ...params }),
    ).then(onResult);
  });
  await advanceTime();
}

function openCamera() {
  return requestResult("Camera", { subject: "vehicle" });
}

function queryShutter() {
  return screen.queryByRole("button", { name: "Take photo" });
}

beforeEach(async () => {
  ({ services, store } = await renderApp());
  await openScreen("Privacy");
  onResult.mockClear();
});

describe("camera", () => {
  it("returns a persisted photo after one press of the shutter", async () => {
    await openCamera();

    await pressControl("Take photo");

    const [name] = services.files.fileNames;
    expect(onResult).toHaveBeenCalledWith({ file: { name, mimeType: "image/jpeg" }, url: null });
  });

  it("releases the camera below another screen", async () => {
    await openCamera();

    await openScreen("Notifications");

    expect(screen.UNSAFE_queryByType(services.camera.PhotoViewfinder)).toBeNull();
  });

  it("returns null when it is closed", async () => {
    await openCamera();

    await pressControl("Close");

    expect(onResult).toHaveBeenCalledWith(null);
  });

  it("stays open and explains when the photo cannot be stored", async () => {
    jest.spyOn(services.files, "persistFile").mockRejectedValue(new Error("ENOSPC"));
    await openCamera();

    await pressControl("Take photo");

    expect(screen.getByText(/The photo was not saved/)).toBeOnTheScreen();
    expect(queryShutter()).toBeEnabled();
  });

  it("switches the torch on", async () => {
    await openCamera();

    await pressControl("Torch", "switch");

    expect(screen.getByRole("switch", { name: "Torch" })).toBeChecked();
  });

  it("starts again after a failure", async () => {
    const { PhotoViewfinder } = services.camera;
    services.camera.PhotoViewfinder = function FailingViewfinder({ onError }) {
      useEffect(() => onError(), [onError]);
      return null;
    };
    await openCamera();
    services.camera.PhotoViewfinder = PhotoViewfinder;

    await pressControl("Try again");

    expect(queryShutter()).toBeEnabled();
  });
});

describe("camera permission", () => {
  it("is explained before the system prompt", async () => {
    services.camera.permission.status = "undetermined";

    await openCamera();

    expect(screen.getByText(/TyreSetu needs the camera/)).toBeOnTheScreen();
    expect(services.camera.permission.status).toBe("undetermined");
  });

  it("opens the camera once it is granted", async () => {
    services.camera.permission.status = "undetermined";
    await openCamera();

    await pressControl("Allow");

    expect(queryShutter()).toBeEnabled();
  });

  it.each(["denied", "blocked"])("offers Settings when it is %s", async (status) => {
    services.camera.permission.status = status;
    await openCamera();

    await pressControl("Open Settings");

    expect(services.device.openedUrls).toEqual(["app-settings:"]);
  });

  it("is checked again on return from Settings", async () => {
    services.camera.permission.status = "blocked";
    await openCamera();

    act(() => void store.dispatch(foregroundChanged(false)));
    services.camera.permission.status = "granted";
    act(() => void store.dispatch(foregroundChanged(true)));
    await advanceTime();

    expect(queryShutter()).toBeEnabled();
  });
});

describe("barcode scanner", () => {
  const SERIAL_BARCODE = { type: "code128", data: "k7a2291045" };

  async function scanBarcodes(...barcodes) {
    await requestResult("BarcodeScanner");
    act(() => barcodes.forEach(services.camera.scanBarcode));
    await advanceTime();
  }

  it("returns the normalised serial number", async () => {
    await scanBarcodes(SERIAL_BARCODE);

    expect(onResult).toHaveBeenCalledWith("K7A2291045");
  });

  it("closes only itself when the camera reports the barcode repeatedly", async () => {
    await scanBarcodes(SERIAL_BARCODE, SERIAL_BARCODE);

    expect(navigationRef.getCurrentRoute().name).toBe("Privacy");
  });

  it("keeps scanning after an EAN code and says why", async () => {
    await scanBarcodes({ type: "ean13", data: "8901234567890" });

    expect(screen.getByText(/That barcode is not a serial number/)).toBeOnTheScreen();
    expect(onResult).not.toHaveBeenCalled();
  });
});
