import math
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from minoribi.accounts.models import Language
from minoribi.api.dependencies import Context
from minoribi.errors import RateLimitedError
from minoribi.settings import Settings
from minoribi.templating import TemplateSet

templates = TemplateSet("minoribi.pages")

# Some page URLs hold a token, which must reach neither a cache nor another site.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


@dataclass(frozen=True)
class PageRenderer:
    """Renders pages in the request's language. Links are relative, to allow a path prefix."""

    settings: Settings
    language: Language
    language_switch_url: str | None

    def render_page(
        self, template_name: str, status_code: int = HTTPStatus.OK, **variables: object
    ) -> HTMLResponse:
        mail_from = self.settings.mail.mail_from
        content = templates.render_template(
            template_name,
            self.language,
            language_switch_url=self.language_switch_url,
            operator=self.settings.pages,
            contact_email=self.settings.pages.operator_email or (mail_from and mail_from.email),
            **variables,
        )
        return HTMLResponse(content, status_code, PAGE_HEADERS)

    def render_success(self, status_name: str) -> HTMLResponse:
        return self.render_page("status.html", status_name=status_name, icon="check")

    def render_invalid_link(self, status_name: str, action_path: str | None = None) -> HTMLResponse:
        return self.render_page(
            "status.html",
            HTTPStatus.GONE,
            status_name=status_name,
            icon="alert",
            action_path=action_path,
        )

    def render_form(
        self,
        template_name: str,
        email: str = "",
        errors: Mapping[str, str] | None = None,
        error_status_code: int = HTTPStatus.UNPROCESSABLE_ENTITY,
    ) -> HTMLResponse:
        """`errors` maps a field name to the text shown beside that field."""
        status_code = error_status_code if errors else HTTPStatus.OK
        return self.render_page(template_name, status_code, email=email, errors=errors or {})

    def render_rate_limited_form(
        self, template_name: str, email: str, error: RateLimitedError
    ) -> HTMLResponse:
        minutes = math.ceil(error.retry_after_seconds / 60)
        errors = {"email": self.format_error(error.code, minutes=minutes)}
        response = self.render_form(template_name, email, errors, error.status_code)
        response.headers.update(error.headers)
        return response

    def format_error(self, error_name: str, **values: int) -> str:
        text: str = templates.texts[self.language]["errors"][error_name]
        return text.format(**values)


async def get_page_renderer(request: Request, context: Context, lang: str = "") -> PageRenderer:
    preferred_language = lang or request.headers.get("Accept-Language", "")
    is_english = preferred_language.lower().startswith(Language.ENGLISH)
    language = Language.ENGLISH if is_english else Language.JAPANESE
    other_language = Language.JAPANESE if is_english else Language.ENGLISH
    # The result of a form cannot be loaded again in another language.
    switch_url = None
    if request.method == "GET":
        switch_url = f"?{request.url.include_query_params(lang=other_language).query}"
    return PageRenderer(context.settings, language, switch_url)


Pages = Annotated[PageRenderer, Depends(get_page_renderer)]
