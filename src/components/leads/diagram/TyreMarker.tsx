import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TyreCondition } from "../../../api/generated";
import { sizes } from "../../../constants/theme";
import { formatNumber } from "../../../utils/formatValues";
import { getTyreLabel, type TyreSlot } from "../../../utils/leads/tyreLayouts";
import { AppText, type AppTextProps } from "../../common/AppText";
import { Touchable } from "../../common/Touchable";
import { CONDITION_APPEARANCE } from "../leadAppearance";
import { TyreShape } from "./TyreShape";
import type { TyreDimensions } from "./vehicleDrawings";

/** The drawing has a fixed size, so larger captions would overlap the next axle's. */
const MAX_CAPTION_FONT_SCALE = 1.15;

export interface TyrePlacement {
  slot: TyreSlot;
  dimensions: TyreDimensions;
  side: "left" | "right";
  /** True for the inner tyre of a dual pair. */
  isInner: boolean;
  hasCaption: boolean;
}

interface Props {
  placement: TyrePlacement;
  condition: TyreCondition | null;
  treadMm: number | null;
  isSelected?: boolean;
  isInvalid?: boolean;
  /** Omitted in a read-only diagram. */
  onPress?: () => void;
}

/** One tyre of a TyreDiagram. Its caption is part of the touch target. */
export function TyreMarker({
  placement,
  condition,
  treadMm,
  isSelected,
  isInvalid,
  onPress,
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { slot, dimensions, side, isInner, hasCaption } = placement;
  const name = getTyreLabel(slot);
  const conditionText = condition ? t(`tyreConditions.${condition}`) : t("tyres.notMarked");
  const treadText = treadMm !== null && t("tyres.treadValue", { depth: formatNumber(treadMm) });
  const captionProps: AppTextProps = {
    variant: "small",
    maxFontSizeMultiplier: MAX_CAPTION_FONT_SCALE,
    style: { textAlign: side === "left" ? "right" : "left", writingDirection: i18n.dir() },
  };
  const containerProps = {
    "aria-label": [name, conditionText, treadText].filter(Boolean).join(", "),
    style: [styles.marker, styles[side], isInner && styles.inner, hasCaption && styles.captioned],
  };
  const content = (
    <>
      <View style={hasCaption && styles.centeredTyre}>
        <TyreShape
          dimensions={dimensions}
          condition={condition}
          treadMm={hasCaption ? null : treadMm}
          isSelected={isSelected}
          isInvalid={isInvalid}
        />
      </View>
      {hasCaption && (
        <View style={styles.caption}>
          <AppText {...captionProps}>{name}</AppText>
          {condition && (
            <AppText {...captionProps} tone={CONDITION_APPEARANCE[condition].tone} isBold>
              {conditionText}
            </AppText>
          )}
          {treadText && <AppText {...captionProps}>{treadText}</AppText>}
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} role="radio" aria-checked={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible role="img">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center", width: sizes.touchTarget },
  // On both sides the main axis runs outwards from the vehicle's centre line.
  left: { flexDirection: "row-reverse" },
  right: { flexDirection: "row" },
  inner: { justifyContent: "flex-end" },
  captioned: { flexGrow: 1 },
  centeredTyre: { alignItems: "center", width: sizes.touchTarget },
  caption: { flex: 1 },
});
