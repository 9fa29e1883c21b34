import { parseBarcodeSerial } from "./barcodes";

it.each([
  ["code128", "K7A2291045", "K7A2291045"],
  ["code39", "k7a-229 1045", "K7A2291045"],
  ["itf14", "4412209876", "4412209876"],
  ["ean13", "8901234567890", null],
  ["ean8", "89012345", null],
  ["upc_a", "036000291452", null],
  ["org.gs1.UPC-E", "04252614", null],
  ["qr", "https://tyres.example/warranty", null],
])("reads %s %s as %s", (type, data, expectedSerial) => {
  expect(parseBarcodeSerial({ type, data })).toBe(expectedSerial);
});
