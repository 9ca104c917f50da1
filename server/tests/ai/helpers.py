import base64
import json
from io import BytesIO

from PIL import Image

from dev.provider_mock import get_user_text

ITEM = {"id": "t1", "title": "buy milk", "zone": 3}
CLASSIFICATION = {"tasks": [ITEM]}
STEP = {"text": "Open the form", "minutes": 2}

REQUEST_BY_PATH = {
    "/ai/sort": {"text": "buy milk", "mediaIds": [], "tagNames": [], "capturedOn": "2027-01-11"},
    "/ai/plan": {"title": "Tax filing", "deadline": None, "steps": []},
    "/ai/revise": {"title": "Tax filing", "deadline": None, "steps": [], "change": "date moved"},
}
OUTPUT_BY_PATH = {
    "/ai/sort": CLASSIFICATION,
    "/ai/plan": {"steps": [STEP]},
    "/ai/revise": {"steps": [STEP]},
}
AI_PATHS = list(REQUEST_BY_PATH)


def post_request(client, path, **overrides):
    # json.dumps escapes lone surrogates, which the client's own encoder rejects.
    content = json.dumps(REQUEST_BY_PATH[path] | overrides)
    return client.post(path, content=content, headers={"Content-Type": "application/json"})


def post_sort(client, **overrides):
    return post_request(client, "/ai/sort", **overrides)


def post_photo(client, content):
    return client.post("/media", files={"file": ("page.jpg", content, "image/jpeg")})


def upload_photo(client, content=None):
    return post_photo(client, content or create_jpeg()).raise_for_status().json()["mediaId"]


def sort_photos(client, *contents):
    media_ids = [upload_photo(client, content) for content in contents]
    return post_sort(client, text=None, mediaIds=media_ids)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(64, 48), mode="RGB", **options):
    return encode_image(Image.new(mode, size, "white"), **options)


def get_sent_data(provider_mock):
    return json.loads(get_user_text(provider_mock.get_requests()[-1]["body"]))


def get_sent_images(provider_mock):
    _, *image_parts = provider_mock.get_requests()[-1]["body"]["messages"][-1]["content"]
    urls = [part["image_url"]["url"] for part in image_parts]
    contents = [base64.b64decode(url.removeprefix("data:image/jpeg;base64,")) for url in urls]
    return [Image.open(BytesIO(content)) for content in contents]
