import { useNavigation } from "@react-navigation/native";

import { requestScreenResult } from "./useScreenResult";

/** The returned function opens the scanner and resolves with a normalised serial number, or null. */
export function useScanBarcode(): () => Promise<string | null> {
  const navigation = useNavigation();
  return () =>
    requestScreenResult((requestId) => navigation.navigate("BarcodeScanner", { requestId }));
}
