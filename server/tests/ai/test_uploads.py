import struct
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from app.errors import ApiError
from app.media.images import MAX_UPLOAD_BYTES, normalize_photo
from tests.ai.helpers import create_jpeg, encode_image, post_photo
from tests.helpers import get_error

START_OF_FRAME = b"\xff\xc0"
GRADIENT_JPEG = encode_image(Image.radial_gradient("L"))


def create_jpeg_with_declared_size(width, height):
    content = bytearray(create_jpeg())
    struct.pack_into(">HH", content, content.index(START_OF_FRAME) + 5, height, width)
    return bytes(content)


def create_jpeg_with_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone maker"
    exif[ExifTags.Base.XResolution] = 72.0
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    return create_jpeg(exif=exif)


BAD_UPLOADS = {
    "empty": (b"", (422, "empty_file")),
    "text": (b"buy milk", (415, "unsupported_image")),
    "HEIC": (b"\x00\x00\x00\x18ftypheic", (415, "unsupported_image")),
    "PNG": (encode_image(Image.new("L", (8, 8)), "PNG"), (415, "unsupported_image")),
    "truncated header": (GRADIENT_JPEG[:30], (422, "corrupt_image")),
    "truncated pixels": (GRADIENT_JPEG[:-1000], (422, "corrupt_image")),
    "over 10 MB": (GRADIENT_JPEG.ljust(MAX_UPLOAD_BYTES + 1), (413, "payload_too_large")),
    "over the body limit": (GRADIENT_JPEG.ljust(2 * MAX_UPLOAD_BYTES), (413, "payload_too_large")),
    "over 50 megapixels": (create_jpeg_with_declared_size(10_000, 5001), (413, "image_too_large")),
    "3.6 gigapixels": (create_jpeg_with_declared_size(60_000, 60_000), (413, "image_too_large")),
}


@pytest.mark.parametrize("name", BAD_UPLOADS)
def test_bad_upload_gets_a_specific_error(client, name):
    content, expected_error = BAD_UPLOADS[name]

    assert get_error(post_photo(client, content)) == expected_error


@pytest.mark.parametrize(
    "body", [{"files": {"photo": GRADIENT_JPEG}}, {"data": {"file": "text"}}, {"json": {}}]
)
def test_upload_without_a_file_field_is_invalid(client, body):
    assert get_error(client.post("/media", **body)) == (422, "invalid_request")


def test_upload_of_exactly_10_mb_is_accepted(client):
    assert post_photo(client, GRADIENT_JPEG.ljust(MAX_UPLOAD_BYTES)).status_code == 200


def test_upload_is_refused_without_a_provider(create_client):
    assert get_error(post_photo(create_client(), GRADIENT_JPEG)) == (503, "ai_not_configured")


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4032, 3024), (2000, 1500)), ((600, 800), (600, 800)), ((1, 8000), (1, 2000))],
)
def test_long_edge_is_reduced_to_2000_pixels(size, expected_size):
    assert Image.open(BytesIO(normalize_photo(create_jpeg(size)))).size == expected_size


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_color_mode_is_converted_to_rgb(mode):
    assert Image.open(BytesIO(normalize_photo(create_jpeg(mode=mode)))).mode == "RGB"


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@settings(derandomize=True, deadline=None, max_examples=500)
@given(st.dictionaries(st.integers(0, 400), st.integers(0, 255), max_size=4))
def test_corrupted_header_gives_a_jpeg_or_a_client_error(byte_by_offset):
    content = bytearray(create_jpeg_with_exif())
    for offset, byte in byte_by_offset.items():
        content[offset] = byte

    try:
        outcome = Image.open(BytesIO(normalize_photo(bytes(content)))).format
    except ApiError as error:
        outcome = error.code

    assert outcome in {"JPEG", "unsupported_image", "corrupt_image", "image_too_large"}
