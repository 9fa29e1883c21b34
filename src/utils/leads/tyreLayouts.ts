import { t } from "i18next";

import type { VehicleType } from "../../api/generated";

const SINGLE_AXLE = ["left", "right"] as const;
const DUAL_AXLE = ["left_outer", "left_inner", "right_inner", "right_outer"] as const;

type AxleSides = typeof SINGLE_AXLE | typeof DUAL_AXLE;
type NamedPosition = "front" | "rear" | `${"front" | "rear"}_${"left" | "right"}`;

export interface TyreSlot {
  /** The API's identifier, such as "front_left" or "axle_2_left_outer". */
  position: string;
  labelKey: NamedPosition | AxleSides[number];
  axleNumber?: number;
}

/** Axles from front to rear, each with its tyres from left to right. */
export type TyreLayout = TyreSlot[][];

function buildNamedAxle(...positions: NamedPosition[]): TyreSlot[] {
  return positions.map((position) => ({ position, labelKey: position }));
}

const FRONT_AXLE = buildNamedAxle("front_left", "front_right");
const REAR_AXLE = buildNamedAxle("rear_left", "rear_right");

function buildTruckLayout(...rearAxles: AxleSides[]): TyreLayout {
  const numberedAxles = rearAxles.map((sides, index) => {
    const axleNumber = index + 2;
    return sides.map((side) => ({
      position: `axle_${axleNumber}_${side}`,
      labelKey: side,
      axleNumber,
    }));
  });
  return [FRONT_AXLE, ...numberedAxles];
}

/** The first layout of each vehicle type is its default. */
const TYRE_LAYOUTS: Record<VehicleType, [TyreLayout, ...TyreLayout[]]> = {
  two_wheeler: [[buildNamedAxle("front"), buildNamedAxle("rear")]],
  three_wheeler: [[buildNamedAxle("front"), REAR_AXLE]],
  car: [[FRONT_AXLE, REAR_AXLE]],
  lcv: [[FRONT_AXLE, REAR_AXLE], buildTruckLayout(DUAL_AXLE)],
  truck: [
    buildTruckLayout(DUAL_AXLE),
    buildTruckLayout(DUAL_AXLE, DUAL_AXLE),
    buildTruckLayout(SINGLE_AXLE, DUAL_AXLE, DUAL_AXLE),
    buildTruckLayout(SINGLE_AXLE, SINGLE_AXLE, DUAL_AXLE, DUAL_AXLE),
    buildTruckLayout(SINGLE_AXLE, DUAL_AXLE, DUAL_AXLE, DUAL_AXLE),
    buildTruckLayout(DUAL_AXLE, DUAL_AXLE, DUAL_AXLE, DUAL_AXLE),
    buildTruckLayout(DUAL_AXLE, DUAL_AXLE, DUAL_AXLE, DUAL_AXLE, DUAL_AXLE),
  ],
  tractor: [[FRONT_AXLE, REAR_AXLE]],
};

export function getWheelCounts(vehicleType: VehicleType): number[] {
  return TYRE_LAYOUTS[vehicleType].map((layout) => layout.flat().length);
}

/** Returns the default layout of `vehicleType` when it has none with `wheelCount` tyres. */
export function getTyreLayout(vehicleType: VehicleType, wheelCount: number): TyreLayout {
  const layouts = TYRE_LAYOUTS[vehicleType];
  return layouts.find((layout) => layout.flat().length === wheelCount) ?? layouts[0];
}

export function getTyreLabel({ labelKey, axleNumber }: TyreSlot): string {
  return t(`tyrePositions.${labelKey}`, { axle: axleNumber });
}
