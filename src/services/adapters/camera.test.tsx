import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { camera } from "./camera";

jest.mock("./compressPhoto", () => ({ compressPhoto: async (uri) => `${uri}.compressed` }));

const { PhotoViewfinder, BarcodeViewfinder } = camera;

it("returns the compressed photo", async () => {
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue({ uri: "file:///photo" });
  const ref = createRef();
  render(<PhotoViewfinder ref={ref} subject="vehicle" isTorchOn={false} />);

  expect(await ref.current.takePhoto()).toBe("file:///photo.compressed");
});

it("reports a camera that cannot start", () => {
  const onError = jest.fn();
  render(<PhotoViewfinder subject="vehicle" isTorchOn={false} onError={onError} />);

  fireEvent(screen.root, "mountError", { nativeEvent: { message: "Camera in use" } });

  expect(onError).toHaveBeenCalled();
});

it("reports a scanned barcode", () => {
  const onScan = jest.fn();
  const barcode = { type: "code128", data: "K7A2291045" };
  render(<BarcodeViewfinder isTorchOn={false} onScan={onScan} />);

  fireEvent(screen.root, "barcodeScanned", { nativeEvent: barcode });

  expect(onScan).toHaveBeenCalledWith(barcode);
});
