import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import type { TyreCondition } from "../../../api/generated";
import { colors, tones } from "../../../constants/theme";
import { AppText } from "../../common/AppText";
import { Icon } from "../../common/Icon";
import { CONDITION_APPEARANCE } from "../leadAppearance";
import type { TyreDimensions } from "./vehicleDrawings";

const CORNER_RADIUS = 8;
/** Room around the tyre for the selection ring. */
const MARGIN = 4;
const RING_OFFSET = 3;
const GROOVE_LENGTH = 4;
const GROOVE_COUNT = 6;

function buildGroovePath({ width, height }: TyreDimensions): string {
  const pitch = (height - 2 * CORNER_RADIUS) / (GROOVE_COUNT - 1);
  return Array.from({ length: GROOVE_COUNT }, (_, index) => {
    const y = CORNER_RADIUS + index * pitch + 1;
    return `M0 ${y}l${GROOVE_LENGTH} -2M${width} ${y}l${-GROOVE_LENGTH} -2`;
  }).join("");
}

interface Props {
  dimensions: TyreDimensions;
  condition: TyreCondition | null;
  /** Shown below the icon. */
  treadMm: number | null;
  isSelected?: boolean;
  isInvalid?: boolean;
}

export function TyreShape({
  dimensions,
  condition,
  treadMm,
  isSelected,
  isInvalid,
}: Props): ReactElement {
  const { width, height } = dimensions;
  const canvas = { width: width + 2 * MARGIN, height: height + 2 * MARGIN };
  const appearance = condition && CONDITION_APPEARANCE[condition];
  const unmarkedColor = isInvalid ? colors.primary : colors.secondaryText;
  const contentColor = appearance ? colors.onPrimary : unmarkedColor;
  return (
    <View aria-hidden>
      <Svg {...canvas} viewBox={`${-MARGIN} ${-MARGIN} ${canvas.width} ${canvas.height}`}>
        {isSelected && (
          <Rect
            x={-RING_OFFSET}
            y={-RING_OFFSET}
            width={width + 2 * RING_OFFSET}
            height={height + 2 * RING_OFFSET}
            rx={CORNER_RADIUS + RING_OFFSET}
            fill={colors.card}
            stroke={colors.text}
            strokeWidth={2}
          />
        )}
        <Rect
          {...dimensions}
          rx={CORNER_RADIUS}
          fill={appearance ? tones[appearance.tone].color : colors.card}
          stroke={appearance ? "none" : unmarkedColor}
          strokeWidth={1.5}
        />
        <Path
          d={buildGroovePath(dimensions)}
          stroke={contentColor}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={styles.content}>
        <Icon name={appearance?.icon ?? "help"} size={16} color={contentColor} />
        {treadMm !== null && (
          <AppText allowFontScaling={false} color={contentColor} isBold style={styles.tread}>
            {Number(treadMm.toFixed(1))}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", inset: 0, justifyContent: "center", position: "absolute" },
  tread: { fontSize: 11, lineHeight: 14 },
});
