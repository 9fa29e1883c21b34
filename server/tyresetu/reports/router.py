from collections.abc import AsyncIterator
from typing import Annotated, Any

from fastapi import APIRouter, Query, Request
from fastapi.responses import StreamingResponse

from tyresetu.authorization.dependencies import AdminUser
from tyresetu.dependencies import Context
from tyresetu.reports import exports, service
from tyresetu.reports.metrics import MetricFilter
from tyresetu.reports.schemas import Report, ReportFilterQuery, ReportFormat, ReportQuery

CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/csv": {"schema": {"type": "string"}}}}
}

router = APIRouter(tags=["reports"])


def build_csv_response(
    chunks: AsyncIterator[str], name: str, metric_filter: MetricFilter
) -> StreamingResponse:
    file_name = f"tyresetu-{name}-{metric_filter.from_date}-to-{metric_filter.to_date}.csv"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return StreamingResponse(chunks, media_type="text/csv", headers=headers)


@router.get("/reports", response_model=Report, responses=CSV_RESPONSES)
async def get_report(
    request: Request, context: Context, user: AdminUser, query: Annotated[ReportQuery, Query()]
) -> Report | StreamingResponse:
    """With format=csv, one row for each expert with activity in the range."""
    metric_filter = service.build_metric_filter(query, context.today)
    if query.format == ReportFormat.CSV:
        chunks = exports.stream_expert_csv(request.app.state.session_factory, metric_filter)
        return build_csv_response(chunks, "experts", metric_filter)
    return await service.get_report(context, user, metric_filter)


@router.get("/reports/ledger", response_class=StreamingResponse, responses=CSV_RESPONSES)
async def export_ledger(
    request: Request,
    context: Context,
    _user: AdminUser,
    query: Annotated[ReportFilterQuery, Query()],
) -> StreamingResponse:
    """One row for each ledger entry, oldest first."""
    metric_filter = service.build_metric_filter(query, context.today)
    chunks = exports.stream_ledger_csv(request.app.state.session_factory, metric_filter)
    return build_csv_response(chunks, "ledger", metric_filter)
