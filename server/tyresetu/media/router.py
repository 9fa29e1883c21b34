from fastapi import APIRouter, Request, Response
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile

from tyresetu.authorization.dependencies import CurrentCaller, CurrentUser
from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.dependencies import Context
from tyresetu.media import service
from tyresetu.media.schemas import UploadResult
from tyresetu.media.urls import MEDIA_PATH
from tyresetu.models import MediaVariant

router = APIRouter(tags=["media"])

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
}


async def read_uploaded_file(request: Request) -> bytes:
    try:
        async with request.form(max_files=1, max_fields=10) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise ApiError(ErrorCode.REQUIRED, field="file")
            return await file.read()
    except FormParserError:
        raise ApiError(ErrorCode.MALFORMED_REQUEST) from None


# The file is not a declared parameter because FastAPI would read it before authenticating.
@router.post(MEDIA_PATH, status_code=201, openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_media(context: Context, uploader: CurrentCaller, request: Request) -> UploadResult:
    await service.check_upload_quota(context, uploader)
    # Returns the database connection to the pool while a slow client sends the body.
    await context.session.commit()
    content = await read_uploaded_file(request)
    return UploadResult(url=await service.store_upload(context, uploader, content))


@router.get(
    MEDIA_PATH + "/{file_name}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "application/pdf": {}}}},
)
async def download_media(
    context: Context,
    user: CurrentUser,
    file_name: str,
    variant: MediaVariant = MediaVariant.ORIGINAL,
) -> Response:
    file = await service.read_media(context, user, f"{MEDIA_PATH}/{file_name}", variant)
    headers = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}
    return Response(file.content, media_type=file.content_type, headers=headers)
