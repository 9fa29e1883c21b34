import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { colors } from "../../constants/theme";

const TREAD_RADIUS = 47;
const TREAD_BLOCK_COUNT = 28;
const TREAD_PITCH = (2 * Math.PI * TREAD_RADIUS) / TREAD_BLOCK_COUNT;

interface Props {
  size: number;
  color?: string;
}

/** The TyreSetu mark: a tyre with a tick. */
export function BrandMark({ size, color = colors.primary }: Props): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none" stroke={color}>
      <Circle
        cx={50}
        cy={50}
        r={TREAD_RADIUS}
        strokeWidth={6}
        strokeDasharray={[TREAD_PITCH * 0.78, TREAD_PITCH * 0.22]}
      />
      <Circle cx={50} cy={50} r={37.5} strokeWidth={15} />
      <Circle cx={50} cy={50} r={25.5} strokeWidth={3} />
      <Path d="M38 51l8 8 16-17" strokeWidth={6.5} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
