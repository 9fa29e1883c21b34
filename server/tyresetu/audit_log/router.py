from typing import Annotated

from fastapi import APIRouter, Query

from tyresetu.audit_log import service
from tyresetu.audit_log.schemas import AuditLogEntry, AuditLogQuery
from tyresetu.authorization.dependencies import AdminUser
from tyresetu.core.schemas import Page
from tyresetu.dependencies import Context

router = APIRouter(tags=["auditLog"])


@router.get("/admin/audit-log")
async def list_audit_log(
    context: Context, _admin: AdminUser, query: Annotated[AuditLogQuery, Query()]
) -> Page[AuditLogEntry]:
    """List changes to users, mappings and territories, newest first."""
    return await service.list_audit_log(context, query)
