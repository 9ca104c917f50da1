import pytest


def test_health_succeeds_when_postgresql_answers(create_client):
    assert create_client().get("/health").json() == {"status": "ok"}


def test_health_reports_an_unavailable_database(create_client, database_url):
    client = create_client(database_url=database_url.replace("quadrille_temporary", "missing"))

    response = client.get("/health")

    assert (response.status_code, response.json()["error"]) == (503, "database_unavailable")


@pytest.mark.parametrize(
    ("overrides", "expected"), [({}, False), ({"premium_enabled": True}, True)]
)
def test_config_carries_the_premium_flag(create_client, overrides, expected):
    assert create_client(**overrides).get("/config").json() == {"premiumEnabled": expected}


def test_unknown_route_uses_the_error_format(create_client):
    assert create_client().get("/missing").json() == {"error": "not_found", "message": "Not Found"}
