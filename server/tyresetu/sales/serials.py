"""A serial may be on one approved sale only."""

from collections.abc import Collection

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.models import ApprovedSerial, Sale


async def find_approved_serials(session: AsyncSession, serials: Collection[str]) -> set[str]:
    statement = select(ApprovedSerial.serial).where(ApprovedSerial.serial.in_(serials))
    return set(await session.scalars(statement))


def check_no_duplicate_serial(sale: Sale, duplicate_serials: Collection[str]) -> None:
    for index, tyre in enumerate(sale.tyres):
        if tyre["serial"] in duplicate_serials:
            field = f"tyres.{index}.serial"
            raise ApiError(ErrorCode.DUPLICATE_SERIAL, field=field, serial=tyre["serial"])


async def register_approved_serials(session: AsyncSession, sale: Sale) -> None:
    """Raise `duplicate_serial` if another sale, even one being approved now, has a serial."""
    # Inserting in sorted order prevents a deadlock between sales that share several serials.
    serials = func.unnest(literal(sorted(sale.serials), Sale.serials.type))
    inserted_serials = await session.scalars(
        insert(ApprovedSerial)
        .from_select(["serial", "sale_id"], select(serials, literal(sale.id)))
        .on_conflict_do_nothing()
        .returning(ApprovedSerial.serial)
    )
    check_no_duplicate_serial(sale, set(sale.serials) - set(inserted_serials))
