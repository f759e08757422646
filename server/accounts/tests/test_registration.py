import pytest

from accounts.tests.factories import PASSWORD, create_bearer_client
from accounts.tests.requests import post_json
from core.tests.responses import summarize_error

pytestmark = pytest.mark.django_db


def post_registration(client, **overrides):
    return post_json(
        client, "/auth/register", {"email": "ana@example.com", "password": PASSWORD} | overrides
    )


def test_registration_returns_201_with_the_normalized_email(client):
    response = post_registration(client, email=" Ana@Example.COM ")

    assert (response.status_code, response.json()["owner"]["email"]) == (201, "ana@example.com")


@pytest.mark.parametrize(
    ("fields", "expected_currency"), [({}, "USD"), ({"currency": "TRY"}, "TRY")]
)
def test_registration_creates_the_settings_record(client, fields, expected_currency):
    access_token = post_registration(client, **fields).json()["accessToken"]

    page = create_bearer_client(access_token).get("/sync").json()

    assert page["settings"]["currency"] == expected_currency


@pytest.mark.parametrize(
    ("first_email", "second_email"),
    [
        ("ana@example.com", "ANA@example.com"),
        ("ana@gästehaus.example", "ana@GÄSTEHAUS.example"),
        ("ana@gästehaus.example", "ana@ga\u0308stehaus.example"),
    ],
)
def test_registration_returns_409_for_an_equivalent_email(client, first_email, second_email):
    post_registration(client, email=first_email)

    response = post_registration(client, email=second_email)

    assert summarize_error(response) == (409, "duplicate_email", ["email"])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ana"),
        ("email", "ana\0@example.com"),
        ("email", "a" * 250 + "@example.com"),
        ("email", ["ana@example.com"]),
        ("password", "x7-kq"),
        ("password", "password123"),
        ("password", "839201748392"),
        ("password", "ana@example.com"),
        ("password", "x" * 129),
        ("currency", "euro"),
    ],
)
def test_registration_returns_422_for_an_invalid_field(client, field, value):
    response = post_registration(client, **{field: value})

    assert summarize_error(response) == (422, "validation_failed", [field])
