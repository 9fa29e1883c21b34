"""Image decoding and encoding. These functions block; call them off the event loop."""

from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.limits import MAX_IMAGE_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_EDGE_PIXELS = 1600
PHOTO_QUALITY = 85
MAX_THUMBNAIL_BYTES = 15_000
# Long edge and JPEG quality, tried in order. The last pair fits any content.
THUMBNAIL_ENCODINGS = ((320, 70), (320, 45), (240, 40), (160, 30))


def decode_photo(content: bytes) -> Image.Image:
    """Return an upright RGB image of at most `PHOTO_EDGE_PIXELS`, without metadata."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            # Resizing first lets the JPEG decoder skip most pixels of a large photo.
            image.thumbnail((PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS), reducing_gap=1.0)
            upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        megapixels = MAX_IMAGE_PIXELS // 1_000_000
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, field="file", max_megapixels=megapixels) from None
    except UnidentifiedImageError:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, field="file") from None
    except Exception as error:
        # Pillow's decoders and EXIF parser report malformed data with many exception types.
        raise ApiError(ErrorCode.CORRUPT_IMAGE, field="file") from error
    photo = Image.new("RGB", upright.size, "white")
    photo.paste(upright, mask=upright)
    return photo


def encode_jpeg(image: Image.Image, quality: int = PHOTO_QUALITY) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    for edge_pixels, quality in THUMBNAIL_ENCODINGS:
        thumbnail.thumbnail((edge_pixels, edge_pixels))
        content = encode_jpeg(thumbnail, quality)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            break
    return content
