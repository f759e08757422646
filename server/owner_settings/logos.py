"""Validates and re-encodes an uploaded logo."""

from io import BytesIO
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from PIL import Image, ImageOps

from core.errors import InvalidFieldError

MAX_FILE_MEGABYTES = 10
MAX_MEGAPIXELS = 40
STORED_SIZE = (512, 512)
ACCEPTED_FORMATS = ["PNG", "JPEG", "WEBP", "GIF"]


def get_logo_path(logo_id: UUID) -> str:
    return f"logos/{logo_id}.png"


def encode_logo(file: UploadedFile) -> bytes:
    """Return an upright PNG that fits `STORED_SIZE` and has none of the file's metadata."""
    if (file.size or 0) > MAX_FILE_MEGABYTES * 1024 * 1024:
        raise InvalidFieldError("file", f"Choose an image of at most {MAX_FILE_MEGABYTES} MB.")
    try:
        logo = _decode_thumbnail(file)
    except Image.DecompressionBombError:
        message = f"Choose an image of at most {MAX_MEGAPIXELS} megapixels."
        raise InvalidFieldError("file", message) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidFieldError("file", "Choose a PNG, JPEG, WebP or GIF image.") from None
    logo.info.clear()
    output = BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


def _decode_thumbnail(file: UploadedFile) -> Image.Image:
    # `open` reads only the header, so an oversized image is rejected before it is decoded.
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        image.draft(None, STORED_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        thumbnail = image.convert("RGBA")
    thumbnail.thumbnail(STORED_SIZE)
    return thumbnail
