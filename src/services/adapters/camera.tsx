import { type BarcodeSettings, CameraView, Camera as ExpoCamera } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet } from "react-native";

import type { BarcodeViewfinderProps, Camera, PhotoViewfinderProps } from "../camera";
import { compressPhoto } from "./compressPhoto";
import { createPermission } from "./permission";

// Android defaults to the sensor's full resolution, whose bitmap can exhaust a cheap phone's memory.
// It uses the closest supported size.
const PICTURE_SIZE = Platform.select({ android: "2560x1920", ios: "Photo" });

// EAN and UPC are detected so that the scanner can tell the user why it ignores them.
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    "code128",
    "code39",
    "code93",
    "codabar",
    "itf14",
    "datamatrix",
    "qr",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
  ],
};

function PhotoViewfinder({ ref, isTorchOn, onReady, onError }: PhotoViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error("takePhoto requires a mounted CameraView.");
      const picture = await cameraRef.current.takePictureAsync();
      return compressPhoto(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

function BarcodeViewfinder({ isTorchOn, onScan, onError }: BarcodeViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onScan}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  permission: createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  PhotoViewfinder,
  BarcodeViewfinder,
};
