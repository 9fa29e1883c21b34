import pytest

from tests.support.api import assert_error, read_json
from tests.support.database import build_database_url, create_temporary_database
from tests.support.sign_in import PHONE, SignInDriver

CREATE_ADMIN = ("create-admin", "--phone", "098765 00011", "--name", "Priya Nair")


async def test_created_admin_signs_in(run_command, create_client, adapters):
    assert await run_command(*CREATE_ADMIN) == 0

    result = read_json(await SignInDriver(create_client(), adapters.sms_sender).sign_in(PHONE))

    assert (result["role"], result["status"]) == ("admin", "active")


async def test_create_admin_refuses_a_phone_number_in_use(run_command, factory):
    await factory.create_user("dealer", phone=PHONE)

    assert "Another user has this phone number" in await run_command(*CREATE_ADMIN)


@pytest.mark.parametrize(
    ("option", "value", "cause"), [("--phone", "12345", "10 digits"), ("--name", " ", "required")]
)
async def test_invalid_option_is_named_with_the_cause(run_command, capsys, option, value, cause):
    assert await run_command(*CREATE_ADMIN, option, value) == 2

    error_output = capsys.readouterr().err
    assert option in error_output
    assert cause in error_output


async def test_missing_setting_is_named(run_command, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert await run_command("migrate") == "Invalid settings: DATABASE_URL is not set"


async def test_missing_database_is_reported(run_command, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", build_database_url("tyresetu_test_missing"))

    assert "Cannot use the database at DATABASE_URL" in await run_command("migrate")


async def test_empty_database_needs_migration_first(run_command, monkeypatch):
    with create_temporary_database() as url:
        monkeypatch.setenv("DATABASE_URL", url)

        assert "run the migrate command" in await run_command(*CREATE_ADMIN)
        assert await run_command("migrate") == 0
        assert await run_command(*CREATE_ADMIN) == 0


async def test_delete_account_deletes_an_inactive_user(run_command, admin_client, factory):
    dealer = await factory.create_user("dealer", phone=PHONE, status="inactive")

    assert await run_command("delete-account", "--phone", "9876500011") == 0

    assert_error(await admin_client.get(f"/admin/users/{dealer.id}"), 404, "not_found")


@pytest.mark.parametrize("command", ["delete-account", "erase-customer"])
async def test_unknown_phone_number_is_reported(run_command, capsys, command):
    await run_command(command, "--phone", "9876500011")

    assert f"has the phone number {PHONE}" in capsys.readouterr().out
