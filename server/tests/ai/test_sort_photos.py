from datetime import timedelta

import pytest
from PIL import ExifTags, Image
from sqlalchemy import select, text, update

from app.ai.prompts import SORT_PHOTOS_PROMPT
from app.ai.schemas import ClassifierOutput
from app.media.models import Photo
from app.media.service import delete_expired_photos
from tests.ai.helpers import (
    CLASSIFICATION,
    create_jpeg,
    encode_image,
    get_sent_data,
    get_sent_images,
    post_sort,
    sort_photos,
    upload_photo,
)
from tests.helpers import get_error

ROTATE_CLOCKWISE = 6


def get_photo_ids(engine):
    with engine.connect() as connection:
        return connection.scalars(select(Photo.id)).all()


def advance_photo_age(engine, minutes):
    with engine.begin() as connection:
        expires_at = Photo.expires_at - timedelta(minutes=minutes)
        connection.execute(update(Photo).values(expires_at=expires_at))


def test_provider_receives_five_photos_in_request_order(client, provider_mock):
    media_ids = [upload_photo(client, create_jpeg((width, 8))) for width in (50, 40, 30, 20, 10)]

    post_sort(client, text=None, mediaIds=media_ids[::-1])

    assert [image.width for image in get_sent_images(provider_mock)] == [10, 20, 30, 40, 50]


def test_provider_receives_text_and_photo_together(client, provider_mock):
    post_sort(client, text="also buy milk", mediaIds=[upload_photo(client)])

    assert get_sent_data(provider_mock)["text"] == "also buy milk"
    assert len(get_sent_images(provider_mock)) == 1


def test_photo_is_sent_with_the_handwriting_rules(client, provider_mock):
    sort_photos(client, create_jpeg())

    assert provider_mock.get_requests()[0]["body"]["messages"][0]["content"] == SORT_PHOTOS_PROMPT


def test_provider_receives_an_upright_image(client, provider_mock):
    sideways_image = Image.new("L", (64, 32), "white")
    sideways_image.paste("black", (0, 0, 16, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE

    sort_photos(client, encode_image(sideways_image, exif=exif))

    (image,) = get_sent_images(provider_mock)
    assert image.size == (32, 64)
    assert (image.getpixel((16, 4)), image.getpixel((16, 60))) == ((0, 0, 0), (255, 255, 255))


def test_provider_receives_no_metadata(client, provider_mock):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Phone maker"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}

    sort_photos(client, create_jpeg(exif=exif, comment="home", xmp=b"<xmp/>", icc_profile=b"icc"))

    (image,) = get_sent_images(provider_mock)
    assert [(name, content[:4]) for name, content in image.applist] == [("APP0", b"JFIF")]


@pytest.mark.parametrize(
    "output", [{"tasks": []}, CLASSIFICATION | {"unreadablePhotoNumbers": [2]}]
)
def test_photo_without_readable_text_is_unreadable(client, provider_mock, output):
    provider_mock.enqueue_response(output)

    assert get_error(sort_photos(client, create_jpeg(), create_jpeg())) == (422, "unreadable")


@pytest.mark.parametrize(
    ("provider_response", "expected_status"),
    [({"content": CLASSIFICATION}, 200), ({"content": {"tasks": []}}, 422), ({"status": 500}, 502)],
)
def test_no_photo_remains_after_a_provider_response(
    client, provider_mock, engine, provider_response, expected_status
):
    provider_mock.enqueue_response(**provider_response)

    response = sort_photos(client, create_jpeg(), create_jpeg())

    assert (response.status_code, get_photo_ids(engine)) == (expected_status, [])


def test_no_photo_remains_after_a_timeout(create_ai_client, provider_mock, engine):
    provider_mock.enqueue_response(CLASSIFICATION, delay_seconds=60)

    response = sort_photos(create_ai_client(ai_timeout_seconds=0.5), create_jpeg())

    assert (response.status_code, get_photo_ids(engine)) == (504, [])


def test_no_photo_remains_after_a_rate_limit(create_ai_client, provider_mock, engine):
    client = create_ai_client(ai_requests_per_minute=1)
    post_sort(client)
    provider_mock.enqueue_response(CLASSIFICATION)

    response = sort_photos(client, create_jpeg())

    assert (response.status_code, get_photo_ids(engine)) == (429, [])


def test_no_photo_remains_after_a_request_with_an_unknown_media_id(client, engine):
    response = post_sort(client, mediaIds=[upload_photo(client), "unknown"])

    assert (get_error(response), get_photo_ids(engine)) == ((404, "media_not_found"), [])


def test_media_id_is_single_use(client):
    media_id = upload_photo(client)
    post_sort(client, mediaIds=[media_id])

    assert get_error(post_sort(client, mediaIds=[media_id])) == (404, "media_not_found")


def test_media_id_expires_after_10_minutes(client, engine):
    media_id = upload_photo(client)
    advance_photo_age(engine, minutes=10)

    assert get_error(post_sort(client, mediaIds=[media_id])) == (404, "media_not_found")


def test_cleanup_deletes_only_expired_photos(client, engine):
    upload_photo(client)
    advance_photo_age(engine, minutes=1)
    recent_id = upload_photo(client)
    advance_photo_age(engine, minutes=9)

    with engine.begin() as connection:
        delete_expired_photos(connection)

    assert get_photo_ids(engine) == [recent_id]


def test_photo_table_is_unlogged(engine):
    query = text("SELECT relpersistence FROM pg_class WHERE relname = 'photos'")

    with engine.connect() as connection:
        assert connection.scalar(query) == "u"


def test_no_database_connection_is_held_during_the_provider_call(create_client):
    connection_counts = []

    class PoolObservingProvider:
        async def classify_capture(self, request, photos):
            connection_counts.append(client.app.state.engine.pool.checkedout())
            return ClassifierOutput.model_validate(CLASSIFICATION)

    client = create_client(provider=PoolObservingProvider())

    sort_photos(client, create_jpeg())

    assert connection_counts == [0]
