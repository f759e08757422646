from urllib.parse import urlencode

import pytest
from pytest_django.asserts import assertContains

from accounts.models import Owner
from accounts.sessions import create_session
from accounts.tests.factories import PASSWORD, OwnerFactory
from accounts.tests.requests import post_refresh
from core.tests.responses import summarize_error
from owner_settings.models import OwnerSettings
from payments.models import Payment
from payments.tests.factories import put_payment
from reservations.models import Reservation
from reservations.tests.factories import ReservationFactory
from units.models import Unit


def post_deletion(api_client, password=PASSWORD):
    return api_client.post("/auth/account-deletion", {"password": password})


def submit_deletion_form(client, **overrides):
    fields = {"email": "ana@example.com", "password": PASSWORD, "confirmation": "on"} | overrides
    body = urlencode({name: value for name, value in fields.items() if value is not None})
    return client.post("/delete-account", body, content_type="application/x-www-form-urlencoded")


def test_deletion_removes_all_records(api_client, unit):
    put_payment(api_client, ReservationFactory(unit=unit).id)

    response = post_deletion(api_client)

    assert response.status_code == 204
    assert [
        model.objects.count() for model in (Owner, OwnerSettings, Unit, Reservation, Payment)
    ] == [0, 0, 0, 0, 0]


def test_deletion_keeps_the_records_of_another_owner(api_client, other_api_client, unit):
    post_deletion(other_api_client)

    assert len(api_client.get("/sync").json()["units"]) == 1


def test_deletion_returns_422_for_a_wrong_password(api_client):
    assert summarize_error(post_deletion(api_client, "wrong")) == (
        422,
        "validation_failed",
        ["password"],
    )


def test_tokens_return_account_deleted_even_after_the_email_registers_again(
    client, api_client, owner
):
    refresh_token = create_session(owner).refresh_token
    post_deletion(api_client)
    OwnerFactory(email="ana@example.com")

    assert summarize_error(api_client.get("/sync")) == (401, "account_deleted", [])
    assert summarize_error(post_refresh(client, refresh_token)) == (401, "account_deleted", [])


def test_owner_missing_from_a_restored_backup_is_not_reported_as_deleted(api_client, owner):
    owner.delete()

    assert summarize_error(api_client.get("/sync")) == (401, "not_authenticated", [])


def test_page_shows_the_form(client):
    assertContains(client.get("/delete-account"), "Delete account and data")


def test_page_deletes_the_account(client, api_client):
    assertContains(submit_deletion_form(client), "Your account is deleted")
    assert api_client.get("/sync").json()["code"] == "account_deleted"


@pytest.mark.parametrize(
    ("fields", "expected_status", "expected_text"),
    [
        ({"password": "wrong"}, 401, "That email and password don’t match."),
        ({"confirmation": None}, 422, "Tick the box to confirm."),
        ({"email": "ana"}, 422, "Enter a valid email address."),
    ],
)
def test_page_shows_the_error_and_keeps_the_account(
    client, owner, fields, expected_status, expected_text
):
    assertContains(
        submit_deletion_form(client, **fields), expected_text, status_code=expected_status
    )
    assert Owner.objects.count() == 1


def test_page_keeps_the_typed_email_as_text(client):
    assertContains(
        submit_deletion_form(client, email='"><b>'), 'value="&quot;&gt;&lt;b&gt;"', status_code=422
    )


def test_page_limits_password_attempts(client, owner):
    for _ in range(10):
        submit_deletion_form(client, password="wrong")

    assertContains(submit_deletion_form(client), "Too many attempts.", status_code=429)


@pytest.mark.parametrize(("method", "expected_status"), [("POST", 415), ("PUT", 405)])
def test_page_rejects_a_json_body(client, method, expected_status):
    assert (
        client.generic(method, "/delete-account", "{}", "application/json").status_code
        == expected_status
    )
