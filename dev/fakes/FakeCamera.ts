import { useEffect, useImperativeHandle } from "react";

import type {
  Barcode,
  BarcodeViewfinderProps,
  Camera,
  PhotoViewfinderProps,
} from "../../src/services/camera";
import { FakePermission } from "./FakePermission";

export interface FakeCamera extends Camera {
  permission: FakePermission;
  /** Delivers `barcode` to the mounted barcode viewfinder. */
  scanBarcode(barcode: Barcode): void;
}

function PhotoViewfinder({ ref, onReady }: PhotoViewfinderProps): null {
  useImperativeHandle(ref, () => ({ takePhoto: async () => "file:///cache/photo.jpg" }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export function createFakeCamera(): FakeCamera {
  const scanListeners = new Set<BarcodeViewfinderProps["onScan"]>();

  function BarcodeViewfinder({ onScan }: BarcodeViewfinderProps): null {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  return {
    permission: new FakePermission(),
    PhotoViewfinder,
    BarcodeViewfinder,
    scanBarcode: (barcode) => scanListeners.forEach((listener) => listener(barcode)),
  };
}
