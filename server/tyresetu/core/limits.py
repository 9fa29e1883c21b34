MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
# Pillow holds four copies of a WebP's pixels while it decodes them.
MAX_WEBP_PIXELS = 13_000_000
# The limit of the JPEG format. Decoders allocate per row and per column too.
MAX_IMAGE_EDGE_PIXELS = 65_535
MAX_JSON_BODY_BYTES = 256 * 1024
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 2000
