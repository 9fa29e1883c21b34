import type { ComponentType, Ref } from "react";

import type { Permission } from "./permission";

export const PHOTO_LONG_EDGE_PX = 1600;

export type PhotoSubject = "vehicle" | "shop" | "tyre" | "invoice";

export interface PhotoViewfinderHandle {
  /** Resolves with the temporary URI of a JPEG whose long edge is at most `PHOTO_LONG_EDGE_PX`. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface PhotoViewfinderProps extends ViewfinderProps {
  ref: Ref<PhotoViewfinderHandle>;
  subject: PhotoSubject;
  onReady: () => void;
}

export interface Barcode {
  /** The symbology, such as "code128" or "ean13". */
  type: string;
  data: string;
}

export interface BarcodeViewfinderProps extends ViewfinderProps {
  /** Called repeatedly while a barcode is in view. */
  onScan: (barcode: Barcode) => void;
}

/** Both viewfinders fill their parent. */
export interface Camera {
  permission: Permission;
  PhotoViewfinder: ComponentType<PhotoViewfinderProps>;
  BarcodeViewfinder: ComponentType<BarcodeViewfinderProps>;
}
