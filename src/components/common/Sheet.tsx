import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast } from "sonner-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { useHideScreens } from "./SheetHost";

export const InSheetContext = createContext(false);

/** The props of every component that wraps a Sheet. */
export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface Props extends SheetState {
  title: string;
  subtitle?: string;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet. Its content mounts on each opening, in a portal outside the screen's contexts.
 * A text input keeps its state in a component inside the sheet: the portal delays props by a render.
 */
export function Sheet({ isOpen, ...props }: Props): ReactElement | null {
  // The portal would also cover a screen that a notification opens above this one.
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  footer,
  onClose,
  children,
}: Omit<Props, "isOpen">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Replaces `modalRef` after unmounting, while the portal still shows the modal.
  const closingModalRef = useRef<BottomSheetModal>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = insets.bottom + spacing.lg;

  useHardwareBack(onClose);
  useHideScreens();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    toast.dismiss();
    modal?.present();
    return () => {
      closingModalRef.current = modal;
      // A change of keyboard or content height cancels an unforced close, leaving it mounted.
      modal?.forceClose();
    };
  }, []);

  // The modal also reports a dismissal after unmounting, when the next sheet may already be open.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      // A modal that is unmounted before its first layout still opens.
      onChange={() => closingModalRef.current?.forceClose()}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
    >
      <InSheetContext value>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          collapsable={false}
          style={styles.dialog}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[styles.content, { paddingBottom: footer ? footerHeight : paddingBottom }]}
            >
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                  {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
                </View>
                <IconButton icon="close" label={t("common.close")} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
          {footer ? (
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom }]}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </InSheetContext>
    </BottomSheetModal>
  );
}

// The library's own backdrop, background and handle carry English screen reader labels.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { inset: 0, pointerEvents: "box-none", position: "absolute" },
  background: {
    backgroundColor: colors.card,
    borderTopEndRadius: radii.sheet,
    borderTopStartRadius: radii.sheet,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    backgroundColor: colors.outline,
    borderRadius: radii.round,
    height: 4,
    marginBottom: spacing.xs,
    marginTop: spacing.md,
    width: 40,
  },
  dialog: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: "row", marginEnd: -spacing.md },
  titles: { flex: 1, paddingTop: spacing.sm },
  footer: {
    backgroundColor: colors.card,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    position: "absolute",
    width: "100%",
  },
});
