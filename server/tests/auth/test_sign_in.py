from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest
from sqlalchemy import select, update

from app.auth.models import SignInCode
from tests.helpers import get_error

EMAIL = "ada@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/request", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def verify_wrong_code(client, mailer):
    return verify_code(client, "000001" if mailer.get_code() == "000000" else "000000")


def fail_attempts(client, mailer, attempt_count):
    request_code(client)
    return [verify_wrong_code(client, mailer) for _ in range(attempt_count)]


def advance_time(engine, duration):
    statement = update(SignInCode).values(
        expires_at=SignInCode.expires_at - duration,
        failures_expire_at=SignInCode.failures_expire_at - duration,
    )
    with engine.begin() as connection:
        connection.execute(statement)


def test_emailed_code_gives_a_token_that_authorizes_sync(client, mailer):
    request_code(client)

    token = verify_code(client, mailer.get_code()).json()["token"]

    assert client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 200


@pytest.mark.parametrize("typed_email", [EMAIL, "Ada@Example.COM", " ada@example.com "])
def test_same_address_signs_in_to_the_same_account(client, mailer, typed_email):
    request_code(client)
    expected = verify_code(client, mailer.get_code()).json()["userId"]

    request_code(client, typed_email)
    session = verify_code(client, mailer.get_code(), typed_email).json()

    assert (session["userId"], session["email"]) == (expected, EMAIL)


def test_request_response_does_not_reveal_whether_an_account_exists(client, sign_in):
    sign_in(EMAIL)

    responses = [request_code(client, email) for email in (EMAIL, "new@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_code_works_once(client, mailer):
    request_code(client)
    verify_code(client, mailer.get_code())

    assert get_error(verify_code(client, mailer.get_code())) == (400, "code_expired")


def test_code_works_only_for_its_address(client, mailer):
    request_code(client, "other@example.com")
    request_code(client)

    response = verify_code(client, mailer.get_code(), "other@example.com")

    assert get_error(response) == (400, "wrong_code")


def test_new_code_replaces_the_previous_one(client, mailer):
    request_code(client)
    previous_code = mailer.get_code()

    request_code(client)

    assert get_error(verify_code(client, previous_code)) == (400, "wrong_code")


@pytest.mark.parametrize(("minutes", "expected_error"), [(9, None), (10, "code_expired")])
def test_code_expires_after_ten_minutes(client, mailer, engine, minutes, expected_error):
    request_code(client)

    advance_time(engine, timedelta(minutes=minutes))

    assert verify_code(client, mailer.get_code()).json().get("error") == expected_error


def test_fifth_attempt_can_succeed(client, mailer):
    fail_attempts(client, mailer, 4)

    assert verify_code(client, mailer.get_code()).status_code == 200


def test_five_wrong_attempts_invalidate_the_code(client, mailer):
    fail_attempts(client, mailer, 5)

    assert get_error(verify_code(client, mailer.get_code())) == (429, "too_many_attempts")


def test_parallel_attempts_are_limited_to_five(client, mailer, engine):
    request_code(client)

    with ThreadPoolExecutor(12) as pool:
        list(pool.map(lambda _: verify_wrong_code(client, mailer), range(12)))

    with engine.connect() as connection:
        assert connection.scalar(select(SignInCode.attempt_count)) == 5


def test_tenth_failure_locks_out_the_correct_code(client, mailer):
    for attempt_count in (4, 4, 2):
        fail_attempts(client, mailer, attempt_count)

    assert get_error(verify_code(client, mailer.get_code())) == (429, "sign_in_locked")


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 429), (24, 204)])
def test_locked_address_gets_no_code_for_a_day(client, mailer, engine, hours, expected_status):
    for attempt_count in (5, 5):
        fail_attempts(client, mailer, attempt_count)

    advance_time(engine, timedelta(hours=hours))

    assert request_code(client).status_code == expected_status


def test_sixth_request_for_an_address_is_rate_limited(client):
    statuses = [request_code(client).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_requests_of_a_client_are_limited_across_addresses(create_client, mailer):
    client = create_client(mailer=mailer, sign_in_requests_per_client_per_hour=2)

    statuses = [request_code(client, f"{name}@example.com").status_code for name in "abc"]

    assert statuses == [204, 204, 429]


def test_stored_code_row_holds_neither_code_nor_address(client, mailer, engine):
    request_code(client)

    with engine.connect() as connection:
        row = connection.execute(select(SignInCode)).one()

    assert {EMAIL, mailer.get_code()}.isdisjoint(row)


def test_request_fails_without_a_mailer(create_client):
    assert get_error(request_code(create_client())) == (503, "mail_unavailable")


def test_previous_code_works_after_a_delivery_failure(client, mailer):
    request_code(client)
    mailer.error = TimeoutError()

    request_code(client)

    assert verify_code(client, mailer.get_code()).status_code == 200


def test_delivery_failure_is_logged_without_the_address(client, mailer, caplog):
    mailer.error = SMTPRecipientsRefused({EMAIL: (550, b"No such user")})

    request_code(client)

    assert caplog.messages == ["SMTP delivery failed with SMTPRecipientsRefused"]
