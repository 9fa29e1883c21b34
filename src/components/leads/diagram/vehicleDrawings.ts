/** Top views in dp, front at the top. Paths draw the right half; x = 0 is the centre line. */
import type { VehicleType } from "../../../api/generated";
import { sizes } from "../../../constants/theme";
import type { TyreLayout } from "../../../utils/leads/tyreLayouts";

export type Material = "body" | "panel" | "glass" | "metal" | "seam" | "tube";

export interface TyreDimensions {
  width: number;
  height: number;
}

export interface AxleGeometry {
  centerY: number;
  /** The space between the left and right touch targets. */
  gap: number;
  tyre: TyreDimensions;
}

export interface VehicleDrawing {
  height: number;
  axles: AxleGeometry[];
  /** False when dual tyres leave no room for text beside the vehicle. */
  hasCaptions: boolean;
  /** In painting order. Filled paths start at x = -1 so that the two halves overlap. */
  shapes: [Material, string][];
}

const STANDARD_TYRE = { width: 28, height: 54 };
const NARROW_TYRE = { width: 26, height: 50 };
const TRUCK_TYRE = { width: 30, height: 44 };
const TRUCK_AXLE_SPACING = 52;
const TRUCK_DUAL_GAP = 16;
const TRUCK_SINGLE_GAP = TRUCK_DUAL_GAP + 2 * sizes.touchTarget;

function buildAxle(centerY: number, tyre = STANDARD_TYRE, gap = 40): AxleGeometry {
  return { centerY, gap, tyre };
}

const LIGHT_VEHICLE_DRAWINGS: Record<
  Exclude<VehicleType, "truck">,
  Omit<VehicleDrawing, "hasCaptions">
> = {
  two_wheeler: {
    height: 228,
    axles: [buildAxle(34, NARROW_TYRE), buildAxle(196, NARROW_TYRE)],
    shapes: [
      ["tube", "M15 34L13 70M15 196L17 146M12 134H30"],
      ["tube", "M0 80Q22 76 46 87"],
      ["metal", "M37 79L53 86Q55 91 50 92L34 85Z"],
      ["body", "M-1 64H8Q21 65 21 76Q21 84 10 86H-1"],
      ["glass", "M-1 69H7Q13 70 13 75Q13 80 7 80H-1"],
      ["body", "M-1 86H9C26 91 26 110 17 128L19 152Q18 164 12 168H-1"],
      ["panel", "M-1 95H0A5 5 0 0 1 0 105H-1"],
      ["metal", "M-1 118H4Q13 120 14 138Q14 156 9 163H-1"],
    ],
  },
  three_wheeler: {
    height: 216,
    axles: [buildAxle(32, NARROW_TYRE), buildAxle(166, NARROW_TYRE)],
    shapes: [
      ["metal", "M30 86L46 80Q50 83 47 87L32 91Z"],
      ["body", "M-1 54H6C24 56 38 82 40 112V200Q40 212 28 212H-1"],
      ["glass", "M-1 72H0Q14 72 23 77L29 94Q14 89 0 89H-1"],
      ["panel", "M-1 94H0Q16 94 30 99L34 116V196Q34 206 24 206H-1"],
      ["seam", "M0 122Q18 122 34 125M0 151H34M0 180Q18 180 34 177"],
    ],
  },
  car: {
    height: 212,
    axles: [buildAxle(52), buildAxle(160)],
    shapes: [
      ["metal", "M38 86L48 88Q52 92 47 94L38 92Z"],
      ["body", "M-1 4H8C28 4 39 13 39 36V182C39 201 29 208 10 208H-1"],
      ["panel", "M17 9C26 10 31 14 33 21C26 19 20 16 17 9Z"],
      ["seam", "M11 14C16 28 18 44 18 58"],
      ["glass", "M-1 63H0Q16 63 28 70L24 93Q12 89 0 89H-1"],
      ["panel", "M-1 93H0Q12 93 23 97V153Q12 156 0 156H-1"],
      ["glass", "M34 82L27 99V123H34ZM27 127V151L34 162V127Z"],
      ["glass", "M-1 160H0Q12 160 23 157L26 177Q14 184 0 184H-1"],
      ["seam", "M0 199Q18 199 28 194"],
    ],
  },
  lcv: {
    height: 228,
    axles: [buildAxle(56), buildAxle(174)],
    shapes: [
      ["metal", "M38 16H49Q52 19 49 22H38ZM-1 90H16V100H-1"],
      ["body", "M-1 4H22Q39 4 39 24V87Q39 92 34 92H-1"],
      ["glass", "M-1 16H0Q18 16 31 21L26 42Q14 39 0 39H-1"],
      ["panel", "M-1 44H0Q14 44 25 47V85H-1"],
      ["body", "M-1 97H38Q42 97 42 101V220Q42 224 38 224H-1"],
      ["panel", "M-1 103H36V218H-1"],
      ["seam", "M7 110V211M21 110V211"],
    ],
  },
  tractor: {
    height: 228,
    axles: [buildAxle(48, { width: 26, height: 44 }), buildAxle(164, { width: 36, height: 84 })],
    shapes: [
      ["metal", "M-1 45H36V51H-1M-1 2H14V10H-1"],
      ["tube", "M15 204L5 222H0"],
      ["body", "M-1 8H11Q19 8 19 18L21 114H-1"],
      ["seam", "M0 17H12M0 23H12M0 29H12"],
      ["panel", "M-1 38H10L12 102H-1"],
      ["body", "M-1 110H26Q32 110 32 116V200Q32 206 26 206H-1"],
      ["tube", "M0 119A13 13 0 0 1 0 145V132H13"],
      ["glass", "M-1 156H10Q16 156 16 162V184H-1"],
      ["metal", "M-1 184H18V188Q18 193 13 193H-1"],
    ],
  },
};

function buildTruckDrawing(layout: TyreLayout): VehicleDrawing {
  const lastAxleY = 124 + 36 * layout.length;
  const tailY = lastAxleY + 34;
  const axles = layout.map((slots, index) =>
    buildAxle(
      index === 0 ? 56 : lastAxleY - TRUCK_AXLE_SPACING * (layout.length - 1 - index),
      TRUCK_TYRE,
      slots.length > 2 ? TRUCK_DUAL_GAP : TRUCK_SINGLE_GAP,
    ),
  );
  const rearAxlePaths = axles.slice(1).map(({ centerY }) => `M0 ${centerY}H70`);
  return {
    height: tailY + 4,
    axles,
    hasCaptions: false,
    shapes: [
      ["metal", "M62 17H78Q82 20 78 24H62ZM-1 88H24V100H-1"],
      ["body", "M-1 4H46Q64 4 64 22V84Q64 90 58 90H-1"],
      ["glass", "M-1 11H44Q56 11 57 22L53 33Q26 28 0 28H-1"],
      ["panel", "M-1 34H0Q26 34 50 39V82H-1"],
      ["body", `M-1 97H72Q76 97 76 101V${tailY - 4}q0 4 -4 4H-1`],
      ["panel", `M-1 103H70V${tailY - 6}H-1`],
      ["seam", `M15 103V${tailY - 6}`],
      ["tube", rearAxlePaths.join("")],
    ],
  };
}

export function getVehicleDrawing(vehicleType: VehicleType, layout: TyreLayout): VehicleDrawing {
  const hasDualTyres = layout.some((slots) => slots.length > 2);
  if (vehicleType === "truck" || hasDualTyres) return buildTruckDrawing(layout);
  return { ...LIGHT_VEHICLE_DRAWINGS[vehicleType], hasCaptions: true };
}
