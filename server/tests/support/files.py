from io import BytesIO
from pathlib import Path

from PIL import Image

# One-page PDFs: two encrypted with AES-256 by pikepdf (passwords "user" and "owner"), and one
# signed by pyHanko with a self-signed certificate.
FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"


def read_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(color="red", size=(64, 48)):
    return encode_image(Image.new("RGB", size, color))


def build_pdf(color="white"):
    return encode_image(Image.new("RGB", (210, 297), color), "PDF")
