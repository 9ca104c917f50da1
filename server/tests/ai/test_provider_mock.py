from tests.ai.helpers import CLASSIFICATION, post_sort


def test_queued_response_is_used_once(client, provider_mock):
    provider_mock.enqueue_response(CLASSIFICATION)

    assert [post_sort(client).status_code for _ in range(2)] == [200, 429]


def test_queued_response_waits_for_matching_text(client, provider_mock):
    text = 'call "Zoë"\npay rent'
    provider_mock.enqueue_response(CLASSIFICATION, match=text)

    statuses = [post_sort(client).status_code, post_sort(client, text=text).status_code]

    assert statuses == [429, 200]
