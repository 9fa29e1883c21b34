import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gallery, type GalleryRefType, type Size } from "react-native-zoom-toolkit";

import { AppText } from "../../components/common/AppText";
import { Direction } from "../../components/common/Direction";
import { IconButton } from "../../components/common/IconButton";
import { DarkScreen } from "../../components/media/DarkScreen";
import { OpenPdfButton } from "../../components/media/OpenPdfButton";
import { ViewerPage } from "../../components/media/ViewerPage";
import { colors, sizes, spacing } from "../../constants/theme";
import type { RootScreenProps } from "../../navigation/types";
import { isPdf } from "../../utils/attachments";

const MAX_ZOOM = 4;

export function PhotoViewerScreen({ route }: RootScreenProps<"PhotoViewer">): ReactElement | null {
  const { items, initialIndex } = route.params;
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [gallerySize, setGallerySize] = useState<Size<number>>();

  const item = items[index];
  if (!item) return null;
  const hasSeveralItems = items.length > 1;

  function renderStepButton(step: -1 | 1): ReactElement {
    return (
      <IconButton
        icon={step < 0 ? "chevron-back" : "chevron-forward"}
        label={step < 0 ? t("attachments.previous") : t("attachments.next")}
        tone="neutral"
        isDisabled={items[index + step] === undefined}
        onPress={() => {
          galleryRef.current?.setIndex(index + step);
          setIndex(index + step);
        }}
      />
    );
  }

  return (
    <DarkScreen
      title={item.label}
      headerEnd={
        hasSeveralItems && (
          <AppText variant="label" color={colors.onPrimary}>
            {t("attachments.position", { position: index + 1, total: items.length })}
          </AppText>
        )
      }
    >
      <Direction direction="ltr" style={styles.body}>
        <View
          testID="gallery"
          style={styles.body}
          onLayout={({ nativeEvent: { layout } }) =>
            setGallerySize({ width: layout.width, height: layout.height })
          }
        >
          {gallerySize && (
            <Gallery
              ref={galleryRef}
              data={items}
              initialIndex={initialIndex}
              maxScale={MAX_ZOOM}
              tapOnEdgeToItem={false}
              onIndexChange={setIndex}
              renderItem={(page, pageIndex) => (
                <View aria-hidden={pageIndex !== index}>
                  <ViewerPage {...page} containerSize={gallerySize} />
                </View>
              )}
            />
          )}
        </View>
        <View style={styles.footer}>
          {hasSeveralItems && renderStepButton(-1)}
          <View style={styles.action}>
            {isPdf(item.attachment) && <OpenPdfButton attachment={item.attachment} />}
          </View>
          {hasSeveralItems && renderStepButton(1)}
        </View>
      </Direction>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: "hidden" },
  footer: { alignItems: "center", flexDirection: "row", gap: spacing.md, padding: spacing.lg },
  action: { flex: 1, minHeight: sizes.control },
});
