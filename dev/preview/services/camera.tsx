import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react";

import {
  type BarcodeViewfinderProps,
  type Camera,
  PHOTO_LONG_EDGE_PX,
  type PhotoViewfinderProps,
} from "../../../src/services/camera";
import { getDeviceValue } from "../deviceState";
import { useDeviceValue } from "../shell/useDeviceValue";
import { createPermission } from "./permission";

const PHOTO_SIZE = { width: PHOTO_LONG_EDGE_PX * 0.75, height: PHOTO_LONG_EDGE_PX };
const MAX_ZOOM = 1.06;
const SCAN_INTERVAL_MS = 900;

/** A random zoom makes each capture's bytes differ, as the identical-file warning requires. */
async function captureScene(scene: HTMLImageElement): Promise<string> {
  const { width, height } = PHOTO_SIZE;
  const zoom = 1 + Math.random() * (MAX_ZOOM - 1);
  const left = Math.random() * width * (1 - zoom);
  const top = Math.random() * height * (1 - zoom);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(scene, left, top, width * zoom, height * zoom);
  return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 }));
}

function generateSerial(): string {
  return `K7A${String(Math.floor(Math.random() * 1e9)).padStart(9, "0")}`;
}

function PhotoViewfinder(props: PhotoViewfinderProps): ReactElement {
  const { ref, subject, isTorchOn, onReady, onError } = props;
  const sceneRef = useRef<HTMLImageElement>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!sceneRef.current) throw new Error("takePhoto requires a mounted scene.");
      return captureScene(sceneRef.current);
    },
  }));

  return (
    <img
      ref={sceneRef}
      className="scene"
      alt=""
      data-torch={isTorchOn}
      src={`/scenes/${subject}.svg`}
      onLoad={getDeviceValue("isCameraAvailable") ? onReady : onError}
    />
  );
}

function BarcodeViewfinder({ isTorchOn, onScan, onError }: BarcodeViewfinderProps): ReactElement {
  const [generatedBarcode] = useState(() => ({ type: "code128", data: generateSerial() }));
  const barcode = useDeviceValue("barcode") ?? generatedBarcode;

  useEffect(() => {
    if (!getDeviceValue("isCameraAvailable")) return onError();
    const timer = setInterval(() => onScan(barcode), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [barcode, onScan, onError]);

  return <img className="scene" alt="" data-torch={isTorchOn} src="/scenes/barcode.svg" />;
}

export const camera: Camera = {
  permission: createPermission("cameraPermission"),
  PhotoViewfinder,
  BarcodeViewfinder,
};
