from tyresetu.core.schemas import Schema


class UploadResult(Schema):
    url: str
