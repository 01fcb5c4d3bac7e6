from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from minoribi.api.dependencies import Context
from minoribi.pages.account_pages import router as account_pages_router
from minoribi.pages.rendering import Pages

router = APIRouter(include_in_schema=False)
router.include_router(account_pages_router)


@router.get("/legal/privacy")
async def show_privacy_policy(pages: Pages, context: Context) -> HTMLResponse:
    return pages.render_page(
        "legal_document.html",
        document="privacy",
        usage_retention_days=context.settings.usage.usage_retention_days,
    )


@router.get("/legal/terms")
async def show_terms(pages: Pages) -> HTMLResponse:
    return pages.render_page("legal_document.html", document="terms")
