"""School logos. An upload is decoded and written again, so none of its metadata is served."""

from io import BytesIO
from uuid import uuid4

from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import Image, ImageOps

from accounts.models import User
from core.errors import BodyTooLargeError, InvalidFieldError
from schools.models import School
from schools.profiles import lock_school, record_school_edit

MAX_LOGO_BYTES = 5 * 1024 * 1024
MAX_LOGO_PIXELS = 25_000_000
LOGO_FORMATS = ["PNG", "JPEG", "WEBP"]
LOGO_BOUNDS = (512, 512)
LOGO_TOO_LARGE_MESSAGE = "That image is too big. Pick one under 5 MB."
TOO_MANY_PIXELS_MESSAGE = "That image is too large. Pick one of 25 megapixels or less."
NOT_AN_IMAGE_MESSAGE = "We couldn't read that image. Pick a PNG, JPEG or WebP."


def encode_logo(upload: File[bytes]) -> bytes:
    """Return upload as an upright PNG that fits LOGO_BOUNDS."""
    if upload.size > MAX_LOGO_BYTES:
        raise BodyTooLargeError(LOGO_TOO_LARGE_MESSAGE, fields={"file": LOGO_TOO_LARGE_MESSAGE})
    try:
        with Image.open(upload, formats=LOGO_FORMATS) as image:
            # Image.open reads only the header, so this check comes before any decoding.
            if image.width * image.height > MAX_LOGO_PIXELS:
                raise InvalidFieldError("file", TOO_MANY_PIXELS_MESSAGE)
            logo = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise InvalidFieldError("file", TOO_MANY_PIXELS_MESSAGE) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidFieldError("file", NOT_AN_IMAGE_MESSAGE) from None

    logo.thumbnail(LOGO_BOUNDS)
    logo.info.clear()
    output = BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


@transaction.atomic
def set_logo_file(editor: User, school: School, file_name: str) -> None:
    """Point school at file_name, which may be empty, and delete its previous logo."""
    previous_name = lock_school(school).logo.name
    school.logo = file_name
    school.save(update_fields=["logo"])
    verb = "Changed" if file_name else "Removed"
    record_school_edit(editor, school, f"{verb} the logo of {school.name}")
    if previous_name:
        transaction.on_commit(lambda: default_storage.delete(previous_name), robust=True)


def replace_logo(editor: User, school: School, upload: File[bytes]) -> None:
    content = ContentFile(encode_logo(upload))
    # A new name for each upload makes image caches miss.
    set_logo_file(editor, school, default_storage.save(f"logos/{uuid4()}.png", content))


def remove_logo(editor: User, school: School) -> None:
    set_logo_file(editor, school, "")
