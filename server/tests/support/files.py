from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(color="red", size=(64, 48)):
    return encode_image(Image.new("RGB", size, color))


def build_pdf(color="white"):
    return encode_image(Image.new("RGB", (210, 297), color), "PDF")
