"""Operator commands: `python -m tyresetu.cli --help`."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError

from tyresetu.account import service as account_service
from tyresetu.adapters import create_production_adapters
from tyresetu.context import ServiceContext
from tyresetu.core.errors import ApiError
from tyresetu.core.inputs import normalize_phone, normalize_required_text
from tyresetu.core.limits import MAX_NAME_LENGTH
from tyresetu.core.settings import SettingsError, load_settings
from tyresetu.customers import service as customer_service
from tyresetu.jobs.broker import create_broker_queue
from tyresetu.migrations import upgrade_database
from tyresetu.models import Role
from tyresetu.transactions import open_transaction
from tyresetu.users.rules import find_user_by_phone
from tyresetu.users.schemas import UserInput
from tyresetu.users.service import create_user

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def parse_phone(text: str) -> str:
    try:
        return normalize_phone(text)
    except ApiError as error:
        raise typer.BadParameter(str(error)) from None


def parse_name(text: str) -> str:
    try:
        return normalize_required_text(text, max_length=MAX_NAME_LENGTH)
    except ApiError as error:
        raise typer.BadParameter(str(error)) from None


PhoneOption = Annotated[str, typer.Option(callback=parse_phone, help="Indian mobile number.")]
NameOption = Annotated[str, typer.Option(callback=parse_name)]


def run_operation(operation: Callable[[ServiceContext], Awaitable[str]]) -> None:
    """Run `operation` in one transaction and print its message after the commit."""
    settings = load_settings()

    async def run_in_transaction() -> str:
        async with open_transaction(settings, create_production_adapters(settings)) as context:
            return await operation(context)

    typer.echo(asyncio.run(run_in_transaction()))


@app.command()
def migrate() -> None:
    """Create or upgrade the database schema."""
    settings = load_settings()
    upgrade_database(settings.database_url)
    if not settings.celery_broker_url:
        create_broker_queue(settings.database_url)
    typer.echo("The database schema is up to date.")


@app.command()
def create_admin(phone: PhoneOption, name: NameOption) -> None:
    """Create an admin, who signs in to the app with this phone number."""

    async def create_admin_user(context: ServiceContext) -> str:
        await create_user(context, None, UserInput(phone=phone, name=name, role=Role.ADMIN))
        return f"Created admin {name} ({phone})."

    run_operation(create_admin_user)


@app.command()
def delete_account(phone: PhoneOption) -> None:
    """Delete the account of a user who cannot do so in the app. Irreversible."""

    async def delete_user_account(context: ServiceContext) -> str:
        user = await find_user_by_phone(context.session, phone)
        if user is None:
            return f"No account has the phone number {phone}."
        await account_service.delete_account(context, None, user.id)
        return f"Deleted the account of {phone}."

    run_operation(delete_user_account)


@app.command()
def erase_customer(phone: PhoneOption) -> None:
    """Erase a customer's details, notes, photos and invoices from their leads. Irreversible."""

    async def erase_customer_leads(context: ServiceContext) -> str:
        lead_count = await customer_service.erase_customer(context, phone)
        if lead_count == 0:
            return f"No lead has the phone number {phone}."
        return f"Erased the customer from {lead_count} lead(s)."

    run_operation(erase_customer_leads)


def run_cli() -> None:
    try:
        app()
    except SettingsError as error:
        raise SystemExit(str(error)) from None
    except ApiError as error:
        raise SystemExit(f"Nothing was changed: {error}") from None
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            raise SystemExit("The database has no schema; run the migrate command first.") from None
        raise


if __name__ == "__main__":
    run_cli()
