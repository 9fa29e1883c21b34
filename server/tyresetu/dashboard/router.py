from fastapi import APIRouter

from tyresetu.authorization.dependencies import ActiveUser
from tyresetu.dashboard import service
from tyresetu.dashboard.schemas import Dashboard
from tyresetu.dependencies import Context

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(context: Context, user: ActiveUser) -> Dashboard:
    return await service.get_dashboard(context, user)
