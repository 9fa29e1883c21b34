import { BarcodeScannerScreen } from "../../screens/media/BarcodeScannerScreen";
import { CameraScreen } from "../../screens/media/CameraScreen";
import { PhotoViewerScreen } from "../../screens/media/PhotoViewerScreen";
import type { PhotoSubject } from "../../services/camera";
import type { LabelledAttachment } from "../../types/attachment";

export type MediaParamList = {
  Camera: { requestId: number; subject: PhotoSubject };
  BarcodeScanner: { requestId: number };
  PhotoViewer: { items: LabelledAttachment[]; initialIndex: number };
};

export const mediaScreens = {
  Camera: CameraScreen,
  BarcodeScanner: BarcodeScannerScreen,
  PhotoViewer: PhotoViewerScreen,
};
