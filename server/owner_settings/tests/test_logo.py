from base64 import b64decode
from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from accounts.tests.factories import PASSWORD
from core.tests.responses import summarize_error

FORMAT_MESSAGE = "Choose a PNG, JPEG, WebP or GIF image."
PIXEL_MESSAGE = "Choose an image of at most 40 megapixels."


def encode_image(size=(60, 40), image_format="PNG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def encode_photo(exif_tags):
    exif = Image.Exif()
    exif.update(exif_tags)
    return encode_image((60, 40), "JPEG", exif=exif)


def put_logo(api_client, content=None):
    file = SimpleUploadedFile("logo.png", content or encode_image())
    return api_client.put("/settings/logo", {"file": file}, format="multipart")


def download_logo(api_client):
    data_uri = api_client.get("/settings/logo").json()["dataUri"]
    return Image.open(BytesIO(b64decode(data_uri.removeprefix("data:image/png;base64,"))))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("PNG", "P"), ("PNG", "I;16"), ("JPEG", "CMYK"), ("WEBP", "RGB"), ("GIF", "P")],
)
def test_logo_is_stored_as_a_png_of_at_most_512_pixels(api_client, image_format, mode):
    put_logo(api_client, encode_image((1200, 600), image_format, mode))

    logo = download_logo(api_client)

    assert (logo.format, logo.size) == ("PNG", (512, 256))


def test_logo_keeps_its_transparency(api_client):
    put_logo(api_client, encode_image(mode="RGBA"))

    assert download_logo(api_client).getpixel((0, 0)) == (0, 0, 0, 0)


def test_photo_is_turned_upright(api_client):
    put_logo(api_client, encode_photo({ExifTags.Base.Orientation: 6}))

    assert download_logo(api_client).size == (40, 60)


def test_photo_loses_its_metadata(api_client):
    put_logo(api_client, encode_photo({ExifTags.Base.Artist: "Ana"}))

    assert download_logo(api_client).info == {}


def test_upload_reaches_other_devices_without_changing_updated_at(api_client):
    page = api_client.get("/sync").json()

    logo_id = put_logo(api_client).json()["logoId"]

    assert api_client.get("/sync", {"since": page["cursor"]}).json()["settings"] == page[
        "settings"
    ] | {"logoId": logo_id}


@pytest.mark.parametrize(
    ("build_content", "expected_message"),
    [
        pytest.param(lambda: b"<svg></svg>", FORMAT_MESSAGE, id="not a bitmap"),
        pytest.param(lambda: encode_image(image_format="TIFF"), FORMAT_MESSAGE, id="TIFF"),
        pytest.param(lambda: encode_image((900, 900))[:200], FORMAT_MESSAGE, id="truncated"),
        pytest.param(lambda: encode_image((8_000, 5_001), mode="1"), PIXEL_MESSAGE, id="40.008 MP"),
        pytest.param(lambda: encode_image((14_000, 14_000), mode="1"), PIXEL_MESSAGE, id="196 MP"),
        pytest.param(
            lambda: encode_image() + bytes(10 * 1024 * 1024),
            "Choose an image of at most 10 MB.",
            id="over 10 MB",
        ),
    ],
)
def test_invalid_file_is_rejected_and_the_previous_logo_stays(
    api_client, build_content, expected_message
):
    put_logo(api_client)

    response = put_logo(api_client, build_content())

    assert (response.status_code, response.json()["fields"]) == (422, {"file": expected_message})
    assert download_logo(api_client).size == (60, 40)


def test_put_returns_422_without_a_file(api_client):
    response = api_client.put("/settings/logo", {}, format="multipart")

    assert summarize_error(response) == (422, "validation_failed", ["file"])


def test_get_returns_404_after_delete(api_client):
    put_logo(api_client)

    api_client.delete("/settings/logo")

    assert summarize_error(api_client.get("/settings/logo")) == (404, "not_found", [])


def test_another_owner_neither_reads_nor_deletes_the_logo(api_client, other_api_client):
    put_logo(api_client)

    other_api_client.delete("/settings/logo")

    assert other_api_client.get("/settings/logo").status_code == 404
    assert api_client.get("/settings/logo").status_code == 200


@pytest.mark.parametrize(
    "discard_logo",
    [
        pytest.param(put_logo, id="replacement"),
        pytest.param(lambda client: client.delete("/settings/logo"), id="deletion"),
        pytest.param(
            lambda client: client.post("/auth/account-deletion", {"password": PASSWORD}),
            id="account deletion",
        ),
    ],
)
def test_discarded_logo_is_removed_from_storage(
    api_client, django_capture_on_commit_callbacks, discard_logo
):
    path = f"logos/{put_logo(api_client).json()['logoId']}.png"
    was_stored = default_storage.exists(path)

    with django_capture_on_commit_callbacks(execute=True):
        discard_logo(api_client)

    assert (was_stored, default_storage.exists(path)) == (True, False)
