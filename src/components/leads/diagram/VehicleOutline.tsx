import { Fragment, type ReactElement } from "react";
import Svg, { Path, type PathProps } from "react-native-svg";

import { colors, tones } from "../../../constants/theme";
import type { Material, VehicleDrawing } from "./vehicleDrawings";

const WIDTH = 180;

const MATERIAL_PROPS: Record<Material, PathProps> = {
  body: { fill: tones.neutral.tint, stroke: colors.inputBorder, strokeWidth: 1.25 },
  panel: { fill: colors.background, stroke: colors.outline },
  glass: { fill: colors.photoPlaceholder },
  metal: { fill: colors.inputBorder },
  seam: { fill: "none", stroke: colors.outline, strokeWidth: 1.5 },
  tube: { fill: "none", stroke: colors.inputBorder, strokeWidth: 3.5 },
};

export function VehicleOutline({ drawing }: { drawing: VehicleDrawing }): ReactElement {
  const { height, shapes } = drawing;
  return (
    <Svg
      aria-hidden
      width={WIDTH}
      height={height}
      viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${height}`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {shapes.map(([material, path]) => (
        <Fragment key={path}>
          <Path d={path} {...MATERIAL_PROPS[material]} />
          <Path d={path} {...MATERIAL_PROPS[material]} transform="scale(-1 1)" />
        </Fragment>
      ))}
    </Svg>
  );
}
