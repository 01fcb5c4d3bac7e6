from urllib.parse import urlencode

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from pydantic import NameEmail

from minoribi.accounts.models import Language, User
from minoribi.mail.messages import templates as mail_templates
from minoribi.pages.rendering import templates as page_templates
from minoribi.pages.settings import PageSettings
from tests.support.accounts import EMAIL, PASSWORD, count_rows, sign_in, sign_up

LEGAL_PATHS = ["/legal/privacy", "/legal/terms", "/legal/delete-account"]


def submit_deletion_form(client, email=EMAIL, password=PASSWORD):
    return client.post("/legal/delete-account?lang=en", data={"email": email, "password": password})


def list_text_keys(texts):
    return {
        key: list_text_keys(text) if isinstance(text, dict) else None for key, text in texts.items()
    }


@pytest.mark.parametrize("language", ["ja", "en"])
@pytest.mark.parametrize("path", LEGAL_PATHS)
def test_legal_page_names_the_operator(client, settings, path, language):
    details = ["Example Farm & Co.", "1-1 Example, Yokohama", "support@example.com"]
    settings.pages = PageSettings(
        operator_name=details[0], operator_address=details[1], operator_email=details[2]
    )

    page = client.get(path, params={"lang": language}).text

    assert [detail for detail in details if detail.replace("&", "&amp;") not in page] == []


def test_contact_address_defaults_to_the_mail_sender(client, settings):
    settings.mail.mail_from = NameEmail("Minoribi", "mail@example.com")

    assert 'href="mailto:mail@example.com"' in client.get("/legal/terms").text


def test_privacy_policy_states_the_configured_retention(client, settings):
    settings.usage.usage_retention_days = 45

    assert "at most 45 days" in client.get("/legal/privacy?lang=en").text


@pytest.mark.parametrize(
    ("query", "accept_language", "expected"),
    [("", "", "ja"), ("", "en-US,en", "en"), ("?lang=ja", "en-US", "ja"), ("?lang=xx", "", "ja")],
)
def test_language_comes_from_the_query_then_the_browser(client, query, accept_language, expected):
    response = client.get(f"/legal/terms{query}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected}">' in response.text


@pytest.mark.parametrize("templates", [page_templates, mail_templates])
def test_both_languages_have_the_same_texts(templates):
    japanese, english = (list_text_keys(templates.texts[language]) for language in Language)

    assert japanese == english


def test_page_url_reaches_neither_a_cache_nor_another_site(client):
    headers = client.get("/auth/reset-password?token=abc").headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_typed_text_stays_text(client):
    response = submit_deletion_form(client, email='"><b>grower</b>')

    assert 'value="&#34;&gt;&lt;b&gt;grower&lt;/b&gt;"' in response.text


def test_deletion_form_deletes_the_account(client, session):
    sign_up(client)

    response = submit_deletion_form(client)

    assert "Your account is deleted" in response.text
    assert count_rows(session, User) == 0


def test_deletion_form_refuses_a_wrong_password(client, session):
    sign_up(client)

    response = submit_deletion_form(client, password="wrong password")

    assert "The e-mail or password is incorrect." in response.text
    assert count_rows(session, User) == 1


def test_deletion_form_shares_the_sign_in_limit(client):
    for _ in range(10):
        sign_in(client)

    response = submit_deletion_form(client)

    assert response.status_code == 429
    assert "Try again in 15 min." in response.text


def test_forgot_password_form_explains_an_invalid_address(client):
    response = client.post("/auth/forgot-password?lang=en", data={"email": "grower"})

    assert "Enter a valid e-mail address." in response.text


def test_forgot_password_form_explains_the_limit(client):
    for _ in range(4):
        response = client.post("/auth/forgot-password?lang=en", data={"email": EMAIL})

    assert "Try again in 60 min." in response.text


FIELD_VALUES = st.one_of(st.binary(), st.text(), st.sampled_from([EMAIL, "a\x00" * 8, "a" * 5000]))


@pytest.mark.parametrize(
    "path",
    [
        "/auth/confirm-email",
        "/auth/forgot-password",
        "/auth/reset-password",
        "/legal/delete-account",
    ],
)
@hypothesis_settings(max_examples=25)
@given(token=FIELD_VALUES, email=FIELD_VALUES, password=FIELD_VALUES)
def test_any_form_input_gets_a_page(client, path, token, email, password):
    response = client.post(
        f"{path}?{urlencode({'token': token})}",
        content=urlencode({"email": email, "password": password}),
        headers={"Content-Type": "application/x-www-form-urlencoded"},
    )

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
