import type { Barcode } from "../services/camera";
import { parseSerial } from "./inputParsers";

/** EAN and UPC codes identify a product model, so every tyre of that model has the same one. */
const PRODUCT_CODE_TYPE_PATTERN = /ean|upc/i;

/** Returns the normalised serial number in `barcode`, or null when it does not contain one. */
export function parseBarcodeSerial({ type, data }: Barcode): string | null {
  return PRODUCT_CODE_TYPE_PATTERN.test(type) ? null : parseSerial(data);
}
