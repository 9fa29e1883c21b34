from html import escape
from importlib.resources import files
from string import Template

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from tyresetu.account import service
from tyresetu.account.schemas import Account, AccountChanges, Support
from tyresetu.authorization.dependencies import AnyStatusUser, CurrentUser
from tyresetu.dependencies import Context

PRIVACY_PAGE = Template(files("tyresetu.account").joinpath("privacy.html").read_text("utf-8"))

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_account(context: Context, user: CurrentUser) -> Account:
    return await service.get_account(context, user)


@router.patch("/me")
async def update_account(context: Context, user: CurrentUser, body: AccountChanges) -> Account:
    user.language_code = body.language_code
    return await service.get_account(context, user)


@router.delete("/me", status_code=204)
async def delete_account(context: Context, user: AnyStatusUser) -> None:
    """Erase the caller's name, phone number and shop, and revoke their tokens.

    Fails with `last_admin`, or with `successor_required` for a team leader who has experts.
    """
    await service.delete_account(context, user, user.id)


@router.get("/support")
async def get_support(context: Context) -> Support:
    return Support(support_contact=context.settings.support_contact)


@router.get("/privacy", response_class=HTMLResponse)
async def get_privacy_page(context: Context) -> str:
    return PRIVACY_PAGE.substitute(support_contact=escape(context.settings.support_contact))
