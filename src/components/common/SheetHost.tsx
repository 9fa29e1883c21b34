import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screens from screen readers while the calling component is mounted. */
export function useHideScreens(): void {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
}

/** Renders open sheets above `children`. On a phone, `aria-modal` has no effect on a View. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <BottomSheetModalProvider>
      <View
        accessibilityElementsHidden={isCovered}
        // Unflattening the view as a sheet opens would reattach every native screen.
        collapsable={false}
        importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
        style={styles.screens}
      >
        <SetSheetCountContext value={setSheetCount}>{children}</SetSheetCountContext>
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
