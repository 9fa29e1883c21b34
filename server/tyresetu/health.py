from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tyresetu.core.schemas import Schema
from tyresetu.dependencies import Context

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: Context) -> Health:
    """Succeeds only while the database answers."""
    await context.session.execute(select(1))
    return Health(status="ok")


@router.head("/health", status_code=204)
async def check_reachability() -> None:
    """The app's connectivity probe. It does not use the database."""
