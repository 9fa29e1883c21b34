import re
from pathlib import Path

import pytest
from uvicorn.config import STARTUP_FAILURE

from tyresetu.core.settings import Settings, load_settings
from tyresetu.main import create_production_app

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "SECRET_KEY",
    "MEDIA_DIRECTORY",
    "SMTP_HOST",
    "SMTP_SENDER",
    "SMS_RECIPIENT_TEMPLATE",
    "SUPPORT_CONTACT",
]


@pytest.fixture(autouse=True)
def set_environment(environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


def read_start_up_error(capsys):
    with pytest.raises(SystemExit):
        create_production_app()
    return capsys.readouterr().err


def test_smtp_uses_starttls_by_default():
    assert load_settings().smtp_security == "starttls"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_entry_names_a_missing_setting(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    assert f"{name} is not set" in read_start_up_error(capsys)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SUPPORT_CONTACT", ""),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 8),
        ("DATABASE_URL", "sqlite:///tyresetu.db"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_USERNAME", "account-without-password"),
        ("SMS_RECIPIENT_TEMPLATE", "sms@gateway.example"),
        ("SMS_RECIPIENT_TEMPLATE", "{phone}@gateway.example"),
        ("SMS_RECIPIENT_TEMPLATE", "{national_number}"),
        ("SMS_BODY_TEMPLATE", "Your code is ready"),
        ("SMS_BODY_TEMPLATE", "{code"),
        ("SMS_BODY_TEMPLATE", "{code}" + "a" * 155),
    ],
)
def test_production_entry_names_an_invalid_setting(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    assert name in read_start_up_error(capsys)


def test_production_entry_names_an_unusable_media_directory(monkeypatch, capsys, tmp_path):
    (tmp_path / "file").touch()
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path / "file"))

    assert "MEDIA_DIRECTORY" in read_start_up_error(capsys)


def test_settings_error_does_not_print_the_value(monkeypatch, capsys):
    monkeypatch.setenv("SECRET_KEY", "too-short-secret")

    assert "too-short-secret" not in read_start_up_error(capsys)


def test_exit_status_stops_the_uvicorn_supervisor(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit) as error:
        create_production_app()

    assert error.value.code == STARTUP_FAILURE


def test_every_setting_is_documented():
    manual = (Path(__file__).parents[3] / "docs/configuration.md").read_text(encoding="utf-8")

    assert {name.upper() for name in Settings.model_fields} <= set(re.findall(r"`(\w+)`", manual))
