import pytest
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from schools.logos import MAX_LOGO_BYTES, NOT_AN_IMAGE_MESSAGE, TOO_MANY_PIXELS_MESSAGE
from tests.client import create_client
from tests.factories.recruiting import build_logo_upload, encode_image
from tests.factories.schools import RecruiterFactory

ROTATE_90_CLOCKWISE = 6
PHOTO = encode_image(Image.effect_noise((64, 64), 50), "JPEG")


@pytest.fixture
def recruiter(db):
    return RecruiterFactory()


def upload_logo(recruiter, content=None):
    return create_client(recruiter).post(
        f"/schools/{recruiter.school_id}/logo", build_logo_upload(content), format="multipart"
    )


def load_stored_logo(recruiter):
    recruiter.school.refresh_from_db()
    with Image.open(recruiter.school.logo.path) as logo:
        return logo.copy()


def encode_sideways_photo():
    """Return a landscape JPEG, red on the left, whose EXIF makes red the top of a portrait."""
    image = Image.new("RGB", (80, 40), "blue")
    image.paste("red", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    return encode_image(image, "JPEG", exif=exif)


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_image_is_scaled_down_and_gets_a_url(recruiter, image_format):
    response = upload_logo(recruiter, encode_image(Image.new("RGB", (2048, 1024)), image_format))

    assert "/media/logos/" in response.json()["logo_url"]
    assert load_stored_logo(recruiter).size == (512, 256)


def test_transparency_is_kept(recruiter):
    upload_logo(recruiter, encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0))))

    assert load_stored_logo(recruiter).getpixel((0, 0))[3] == 0


def test_sideways_phone_photo_is_stored_upright(recruiter):
    upload_logo(recruiter, encode_sideways_photo())

    logo = load_stored_logo(recruiter)
    red, _, blue, _ = logo.getpixel((20, 10))
    assert logo.size == (40, 80)
    assert red > blue


def test_photo_metadata_is_dropped(recruiter):
    upload_logo(recruiter, encode_sideways_photo())

    assert load_stored_logo(recruiter).info == {}


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", PHOTO[: len(PHOTO) // 2], encode_image(Image.new("P", (8, 8)), "GIF")],
    ids=["empty", "text", "truncated", "gif"],
)
def test_non_image_is_refused(recruiter, content):
    assert upload_logo(recruiter, content).json()["fields"] == {"file": NOT_AN_IMAGE_MESSAGE}


def test_file_over_5_mb_is_refused(recruiter):
    response = upload_logo(recruiter, PHOTO.ljust(MAX_LOGO_BYTES + 1))

    assert response.status_code == 413
    assert "5 MB" in response.json()["message"]


@pytest.mark.parametrize("size", [(5001, 5000), (14000, 14000)])
def test_image_over_25_megapixels_is_refused(recruiter, size):
    response = upload_logo(recruiter, encode_image(Image.new("1", size)))

    assert response.json()["message"] == TOO_MANY_PIXELS_MESSAGE


def test_refused_upload_keeps_the_current_logo(recruiter):
    upload_logo(recruiter)
    upload_logo(recruiter, b"not an image")

    assert load_stored_logo(recruiter).size == (8, 8)


def test_replacing_the_logo_deletes_the_previous_file(recruiter):
    upload_logo(recruiter)
    upload_logo(recruiter)

    assert len(default_storage.listdir("logos")[1]) == 1


def test_removing_the_logo_deletes_its_file(recruiter):
    upload_logo(recruiter)
    client = create_client(recruiter)

    client.delete(f"/schools/{recruiter.school_id}/logo")

    assert client.get(f"/schools/{recruiter.school_id}").json()["logo_url"] is None
    assert default_storage.listdir("logos")[1] == []
