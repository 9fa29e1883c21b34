"""Image decoding and encoding. These functions block; call them off the event loop."""

import struct
from contextlib import closing, suppress
from io import BytesIO
from itertools import product
from math import ceil

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from tyresetu.core.errors import ApiError, ErrorCode
from tyresetu.core.limits import MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_PIXELS, MAX_WEBP_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
ORIENTATION_TAG = ExifTags.Base.Orientation
TILE_EDGE_PIXELS = 512
PHOTO_EDGE_PIXELS = 1600
PHOTO_QUALITY = 85
MAX_THUMBNAIL_BYTES = 15_000
# Long edge and JPEG quality, tried in order. The last pair fits any content.
THUMBNAIL_ENCODINGS = ((320, 70), (320, 45), (240, 40), (160, 30))


def build_size_error(max_pixels: int) -> ApiError:
    return ApiError(ErrorCode.IMAGE_TOO_LARGE, field="file", max_megapixels=max_pixels // 1_000_000)


def check_image_size(image: Image.Image) -> None:
    max_pixels = MAX_WEBP_PIXELS if image.format == "WEBP" else MAX_IMAGE_PIXELS
    if image.width * image.height > max_pixels or max(image.size) > MAX_IMAGE_EDGE_PIXELS:
        raise build_size_error(max_pixels)


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert clips 16-bit samples to 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA")


def reduce_image(image: Image.Image) -> Image.Image:
    """Return `image` in RGB on white, with a long edge below twice `PHOTO_EDGE_PIXELS`.

    It is converted in tiles, because converting it at once would copy it at full size.
    """
    scale = PHOTO_EDGE_PIXELS / max(image.size)
    # Lets the JPEG decoder skip most pixels of a large photo.
    image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
    factor = max(1, max(image.size) // PHOTO_EDGE_PIXELS)
    tile_edge = TILE_EDGE_PIXELS // factor * factor
    reduced = Image.new("RGB", (ceil(image.width / factor), ceil(image.height / factor)), "white")
    for left, top in product(range(0, image.width, tile_edge), range(0, image.height, tile_edge)):
        box = (left, top, min(left + tile_edge, image.width), min(top + tile_edge, image.height))
        tile = convert_to_rgba(image.crop(box)).reduce(factor)
        reduced.paste(tile, (left // factor, top // factor), mask=tile)
    return reduced


def decode_photo(content: bytes) -> Image.Image:
    """Return an upright RGB image of at most `PHOTO_EDGE_PIXELS`, without metadata."""
    try:
        # Unlike the image's own context manager, close also frees the decoded pixels.
        with closing(Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)) as image:
            check_image_size(image)
            photo = reduce_image(image)
            # Malformed EXIF data leaves the pixels usable.
            with suppress(SyntaxError, struct.error):
                photo.getexif()[ORIENTATION_TAG] = image.getexif().get(ORIENTATION_TAG)
    except ApiError:
        raise
    except Image.DecompressionBombError:
        raise build_size_error(MAX_IMAGE_PIXELS) from None
    except UnidentifiedImageError:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, field="file") from None
    except Exception as error:
        # Pillow's decoders report malformed data with many exception types.
        raise ApiError(ErrorCode.CORRUPT_IMAGE, field="file") from error

    photo.thumbnail((PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS))
    ImageOps.exif_transpose(photo, in_place=True)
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
