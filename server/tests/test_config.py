import pytest
from pydantic import ValidationError


@pytest.mark.parametrize("secret", ["changeme", "a" * 64, "changeme" * 8])
def test_weak_jwt_secret_is_rejected(create_settings, secret):
    with pytest.raises(ValidationError, match="JWT_SECRET must have"):
        create_settings(jwt_secret=secret)


@pytest.mark.parametrize(
    "overrides", [{"ai_model": "model"}, {"smtp_host": "localhost"}, {"smtp_username": "user"}]
)
def test_partial_setting_group_is_rejected(create_settings, overrides):
    with pytest.raises(ValidationError, match="must be set together"):
        create_settings(**overrides)
