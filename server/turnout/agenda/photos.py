"""Speaker photos. An upload is decoded and re-encoded, so none of its bytes are ever served."""

import io
import uuid
from functools import partial
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import Image, ImageOps
from rest_framework.exceptions import ValidationError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_DECODED_PIXEL_COUNT = 16_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
PHOTO_SIZE = (512, 512)
# Faces are usually above the centre of a portrait.
CROP_CENTER = (0.5, 0.35)


def convert_photo(content: bytes) -> bytes:
    """Return the image in `content` as an upright square JPEG without metadata."""
    try:
        with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # A JPEG is then decoded at a fraction of its size.
            image.draft("RGB", PHOTO_SIZE)
            if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
                raise Image.DecompressionBombError(
                    f"The image exceeds {MAX_DECODED_PIXEL_COUNT} pixels."
                )
            ImageOps.exif_transpose(image, in_place=True)
            square = ImageOps.fit(image.convert("RGBA"), PHOTO_SIZE, centering=CROP_CENTER)
    except Image.DecompressionBombError as error:
        raise ValidationError(str(error), code="photo_too_large") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError(
            f"The content is not an image in one of {ACCEPTED_FORMATS}.", code="photo_unreadable"
        ) from error
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(square, mask=square)
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=85)
    return output.getvalue()


def store_photo(jpeg: bytes) -> UUID:
    photo_id = uuid.uuid4()
    default_storage.save(get_photo_path(photo_id), ContentFile(jpeg))
    return photo_id


def delete_photo_on_commit(photo_id: UUID | None) -> None:
    if photo_id:
        transaction.on_commit(partial(default_storage.delete, get_photo_path(photo_id)))


def get_photo_path(photo_id: UUID) -> str:
    return f"speaker-photos/{photo_id}.jpg"
