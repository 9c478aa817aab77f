import base64
import io

import pytest
from PIL import ExifTags, Image

from tests.agenda.factories import create_session, create_speaker, encode_image
from turnout.agenda.photos import MAX_PHOTO_BYTES


@pytest.fixture
def upload_photo(event, owner_client):
    def post_speaker(photo_base64):
        body = {"name": "Mei Tanaka", "photoBase64": photo_base64}
        return owner_client.post(f"/events/{event.id}/speakers", body).json()

    return post_speaker


def download_photo(client, speaker):
    return Image.open(io.BytesIO(client.get(speaker["photoUrl"]).content))


def get_field_code(error):
    return error["details"]["fields"][0]["code"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_served_as_a_square_jpeg(upload_photo, client, image_format):
    photo = download_photo(client, upload_photo(encode_image(image_format=image_format)))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


def test_photo_loses_its_metadata(upload_photo, client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Private name"

    speaker = upload_photo(encode_image(image_format="JPEG", exif=exif, comment="Private note"))

    assert b"Private" not in client.get(speaker["photoUrl"]).content


def test_photo_is_turned_upright(upload_photo, client):
    image = Image.new("L", (100, 100), "white")
    image.paste(0, (0, 0, 100, 50))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3

    photo = download_photo(client, upload_photo(encode_image(image, "JPEG", exif=exif)))

    assert photo.getpixel((256, 10)) == (255, 255, 255)


def test_transparent_background_becomes_white(upload_photo, client):
    photo = download_photo(client, upload_photo(encode_image(Image.new("RGBA", (20, 20)))))

    assert photo.getpixel((5, 5)) == (255, 255, 255)


def test_48_megapixel_camera_jpeg_is_accepted(upload_photo):
    assert upload_photo(encode_image(Image.new("L", (8000, 6000)), "JPEG"))["photoUrl"]


@pytest.mark.parametrize(
    "photo_base64",
    [
        pytest.param("é", id="not base64"),
        pytest.param(base64.b64encode(b"<svg></svg>").decode(), id="svg"),
        pytest.param(encode_image(image_format="GIF"), id="gif"),
        pytest.param(encode_image(Image.effect_noise((99, 99), 50))[:400], id="truncated"),
    ],
)
def test_unreadable_photo_is_refused(upload_photo, photo_base64):
    assert get_field_code(upload_photo(photo_base64)) == "photo_unreadable"


def test_photo_over_the_byte_limit_is_refused(upload_photo):
    photo_base64 = base64.b64encode(bytes(MAX_PHOTO_BYTES + 3)).decode()

    assert get_field_code(upload_photo(photo_base64)) == "photo_too_large"


def test_photo_over_the_pixel_limit_is_refused(upload_photo):
    photo_base64 = encode_image(Image.new("1", (5000, 5000)))

    assert get_field_code(upload_photo(photo_base64)) == "photo_too_large"


def test_edit_without_a_photo_keeps_the_photo(event, owner_client, upload_photo):
    speaker = upload_photo(encode_image())

    response = owner_client.patch(f"/events/{event.id}/speakers/{speaker['id']}", {"bio": "Hi"})

    assert response.json() == {**speaker, "bio": "Hi"}


@pytest.mark.parametrize("photo_base64", [None, encode_image()], ids=["removed", "replaced"])
def test_previous_photo_is_deleted(
    event, owner_client, upload_photo, django_capture_on_commit_callbacks, photo_base64
):
    speaker = upload_photo(encode_image())

    with django_capture_on_commit_callbacks(execute=True):
        url = f"/events/{event.id}/speakers/{speaker['id']}"
        owner_client.patch(url, {"photoBase64": photo_base64})

    assert owner_client.get(speaker["photoUrl"]).status_code == 404


def test_photo_is_deleted_with_its_event(
    event, client, upload_photo, django_capture_on_commit_callbacks
):
    speaker = upload_photo(encode_image())

    with django_capture_on_commit_callbacks(execute=True):
        event.delete()

    assert client.get(speaker["photoUrl"]).status_code == 404


def test_deleting_a_speaker_keeps_their_sessions(event, owner_client):
    speaker = create_speaker(event)
    create_session(event, speaker_ids=[speaker.id])

    owner_client.delete(f"/events/{event.id}/speakers/{speaker.id}")

    [session] = owner_client.get(f"/events/{event.id}/agenda").json()["sessions"]
    assert session["speakerIds"] == []
