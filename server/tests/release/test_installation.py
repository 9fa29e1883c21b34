import os
import re
import shutil
import subprocess
from uuid import uuid4

import pytest

from tests.support.administration import post_registration_review, register_expert
from tests.support.api import post_lead, read_json, upload_file
from tests.support.concurrency import wait_until
from tests.support.database import create_temporary_database
from tests.support.files import build_pdf
from tests.support.processes import (
    SERVER_DIRECTORY,
    create_process_client,
    run_api_process,
    run_module,
    run_worker_process,
)
from tests.support.sign_in import SignInDriver

PHONES = {
    "admin": "+919876500001",
    "team_leader": "+919876500002",
    "dealer": "+919876500003",
    "expert": "+919876500004",
}


async def post_json(client, path, **body):
    return read_json(await client.post(path, json=body))


async def set_up_programme(port, sms_gateway):
    """Starting from the first admin, create one user per role; return their signed-in clients."""

    async def sign_in(role):
        client = create_process_client(port)
        token = read_json(await SignInDriver(client, sms_gateway).sign_in(PHONES[role]))["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        return client

    admin = await sign_in("admin")
    leader_id, dealer_id = [
        (await post_json(admin, "/admin/users", phone=PHONES[role], name=role, role=role))["id"]
        for role in ("team_leader", "dealer")
    ]
    await post_json(admin, "/admin/dealer-mappings", teamLeaderId=leader_id, dealerId=dealer_id)
    territory = await post_json(
        admin, "/admin/territories", name="Pune", pointsPerTyre=50, defaultDealerId=dealer_id
    )
    clients = {role: await sign_in(role) for role in ("team_leader", "dealer", "expert")}
    shop = (await register_expert(clients["expert"]))["shop"]
    assignment = {"territoryId": territory["id"], "teamLeaderId": leader_id}
    read_json(await post_registration_review(admin, shop["id"], "approve", **assignment))
    return clients


async def convert_lead(expert, dealer, team_leader):
    lead = read_json(await post_lead(expert))
    sale = await post_json(
        dealer,
        "/sales",
        id=str(uuid4()),
        leadId=lead["id"],
        isBrandTyre=True,
        quantity=4,
        tyres=[{"serial": f"K417205182{index}"} for index in range(4)],
        invoiceNumber="ST/0412",
        invoiceDate=lead["createdAt"][:10],
        amount=16800,
        invoiceFileUrl=await upload_file(dealer, build_pdf()),
    )

    async def is_preview_rendered():
        return (await team_leader.get(f"{sale['invoiceFileUrl']}?variant=preview")).is_success

    await wait_until(is_preview_rendered)
    await post_json(team_leader, f"/sales/{sale['id']}/review", decision="approve")


async def fetch_snapshot(client):
    """Return an expert's account, leads, sales and ledger, and the content of their files."""
    paths = ["/me", "/leads", "/sales", "/points"]
    snapshot = {path: read_json(await client.get(path)) for path in paths}
    [lead], [sale] = snapshot["/leads"]["items"], snapshot["/sales"]["items"]
    invoice_url = read_json(await client.get(f"/sales/{sale['id']}"))["invoiceFileUrl"]
    for url in [snapshot["/me"]["shop"]["photoUrl"], lead["vehiclePhotoUrl"], invoice_url]:
        for variant_url in (url, f"{url}?variant=thumbnail"):
            snapshot[variant_url] = (await client.get(variant_url)).raise_for_status().content
    return snapshot


def run_documented_commands(heading, environment, directory):
    manual = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text("utf-8")
    script = re.search(f"\n## {heading}\n.*?```sh\n(.*?)```", manual, re.DOTALL)[1]
    subprocess.run(["sh", "-ec", script], env=os.environ | environment, cwd=directory, check=True)


@pytest.fixture(scope="module")
async def expert_session(release_environment, install_directory, sms_gateway):
    """Take a lead to an approved sale; return the expert's request headers and snapshot."""
    installation = (release_environment, install_directory)
    for command in [["migrate"], ["create-admin", "--phone", PHONES["admin"], "--name", "admin"]]:
        with run_module(["tyresetu.cli", *command], *installation) as process:
            assert process.wait() == 0
    with run_api_process(*installation) as port, run_worker_process(*installation):
        clients = await set_up_programme(port, sms_gateway)
        await convert_lead(**clients)
        return clients["expert"].headers, await fetch_snapshot(clients["expert"])


def test_installed_wheel_takes_a_lead_to_points(expert_session):
    _, snapshot = expert_session

    assert [lead["status"] for lead in snapshot["/leads"]["items"]] == ["won"]
    assert snapshot["/points"]["balance"] == 200


@pytest.mark.skipif(not shutil.which("pg_dump"), reason="pg_dump is not on PATH")
async def test_restored_backup_serves_the_same_data(
    expert_session, release_environment, install_directory, tmp_path
):
    headers, snapshot = expert_session
    run_documented_commands("Backup", release_environment, tmp_path)

    with create_temporary_database() as database_url:
        locations = {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": str(tmp_path / "media")}
        restored_environment = release_environment | locations
        run_documented_commands("Restore", restored_environment, tmp_path)
        with run_api_process(restored_environment, install_directory) as port:
            assert await fetch_snapshot(create_process_client(port, headers)) == snapshot
