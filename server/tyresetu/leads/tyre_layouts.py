"""The tyre positions of each vehicle type. Axles are numbered from the front."""

from collections.abc import Iterable

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.models import VehicleType

SINGLE_AXLE = ("left", "right")
DUAL_AXLE = ("left_outer", "left_inner", "right_inner", "right_outer")
FRONT_AXLE_POSITIONS = ["front_left", "front_right"]
FOUR_WHEEL_LAYOUT = [*FRONT_AXLE_POSITIONS, "rear_left", "rear_right"]


def build_axle_layout(*, single_axle_count: int = 0, dual_axle_count: int) -> list[str]:
    """List the positions of a front axle followed by single-tyre and then dual-tyre axles."""
    axles = [SINGLE_AXLE] * single_axle_count + [DUAL_AXLE] * dual_axle_count
    return FRONT_AXLE_POSITIONS + [
        f"axle_{axle_number}_{side}"
        for axle_number, sides in enumerate(axles, start=2)
        for side in sides
    ]


TYRE_LAYOUTS = {
    VehicleType.TWO_WHEELER: [["front", "rear"]],
    VehicleType.THREE_WHEELER: [["front", "rear_left", "rear_right"]],
    VehicleType.CAR: [FOUR_WHEEL_LAYOUT],
    VehicleType.TRACTOR: [FOUR_WHEEL_LAYOUT],
    VehicleType.LCV: [FOUR_WHEEL_LAYOUT, build_axle_layout(dual_axle_count=1)],
    # 6, 10, 12, 14, 16, 18 and 22 wheels.
    VehicleType.TRUCK: [
        build_axle_layout(dual_axle_count=1),
        build_axle_layout(dual_axle_count=2),
        build_axle_layout(single_axle_count=1, dual_axle_count=2),
        build_axle_layout(single_axle_count=2, dual_axle_count=2),
        build_axle_layout(single_axle_count=1, dual_axle_count=3),
        build_axle_layout(dual_axle_count=4),
        build_axle_layout(dual_axle_count=5),
    ],
}


def check_tyre_positions(vehicle_type: VehicleType, positions: Iterable[str]) -> None:
    if sorted(positions) not in map(sorted, TYRE_LAYOUTS[vehicle_type]):
        raise ApiError(
            ErrorCode.INVALID_TYRE_POSITIONS, field="tyreConditions", vehicle_type=vehicle_type
        )
