import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { VehicleType } from "../../../api/generated";
import { colors, radii, spacing } from "../../../constants/theme";
import { getTyreLayout } from "../../../utils/leads/tyreLayouts";
import { AppText } from "../../common/AppText";
import { Direction } from "../../common/Direction";
import type { TyrePlacement } from "./TyreMarker";
import { type AxleGeometry, getVehicleDrawing } from "./vehicleDrawings";
import { VehicleOutline } from "./VehicleOutline";

/** A captioned row holds five lines of text. */
const CAPTIONED_ROW_HEIGHT = 96;
const COMPACT_ROW_HEIGHT = 52;
const AXLE_NUMBER_SIZE = 22;

interface Props {
  vehicleType: VehicleType;
  wheelCount: number;
  /** Returns a TyreMarker. `index` counts the tyres in layout order. */
  renderTyre: (placement: TyrePlacement, index: number) => ReactElement;
}

/** A vehicle from above. Its left side stays on the left in a right-to-left language. */
export function TyreDiagram({ vehicleType, wheelCount, renderTyre }: Props): ReactElement {
  const layout = getTyreLayout(vehicleType, wheelCount);
  const allSlots = layout.flat();
  const drawing = getVehicleDrawing(vehicleType, layout);
  const { hasCaptions } = drawing;
  const height = hasCaptions ? CAPTIONED_ROW_HEIGHT : COMPACT_ROW_HEIGHT;

  function renderAxle({ centerY, gap, tyre }: AxleGeometry, axleIndex: number): ReactElement {
    const slots = layout[axleIndex] ?? [];
    const leftCount = Math.floor(slots.length / 2);
    const markers = slots.map((slot, index) => {
      const placement: TyrePlacement = {
        slot,
        dimensions: tyre,
        side: index < leftCount ? "left" : "right",
        isInner: index > 0 && index < slots.length - 1,
        hasCaption: hasCaptions,
      };
      return (
        <Fragment key={slot.position}>{renderTyre(placement, allSlots.indexOf(slot))}</Fragment>
      );
    });
    return (
      <View key={axleIndex} style={[styles.axle, { height, top: centerY - height / 2 }]}>
        {markers.slice(0, leftCount)}
        <View aria-hidden style={leftCount === 0 ? styles.emptySide : [styles.gap, { width: gap }]}>
          {!hasCaptions && (
            <View style={styles.axleNumber}>
              <AppText variant="small" isBold allowFontScaling={false}>
                {axleIndex + 1}
              </AppText>
            </View>
          )}
        </View>
        {markers.slice(leftCount)}
      </View>
    );
  }

  return (
    <Direction direction="ltr" style={styles.diagram}>
      <VehicleOutline drawing={drawing} />
      {drawing.axles.map(renderAxle)}
    </Direction>
  );
}

const styles = StyleSheet.create({
  // The captions extend into the padding of the surrounding card.
  diagram: { alignItems: "center", marginHorizontal: -spacing.md },
  axle: { flexDirection: "row", justifyContent: "center", position: "absolute", width: "100%" },
  emptySide: { flex: 1 },
  gap: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  axleNumber: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.round,
    borderWidth: 1,
    height: AXLE_NUMBER_SIZE,
    justifyContent: "center",
    width: AXLE_NUMBER_SIZE,
  },
});
