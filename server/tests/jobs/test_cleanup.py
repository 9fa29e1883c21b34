import pytest
from kombu import Connection
from sqlalchemy import select, text

from tests.support.administration import list_stored_files
from tests.support.api import assert_error, post_lead, upload_file
from tests.support.concurrency import race_with_transaction
from tests.support.sign_in import SignInDriver
from tyresetu.jobs.broker import build_broker_url
from tyresetu.jobs.cleanup import (
    delete_consumed_broker_messages,
    delete_expired_otps,
    delete_unattached_uploads,
)
from tyresetu.media.attachments import attach_photo
from tyresetu.models import Media, OtpChallenge
from tyresetu.transactions import open_transaction


@pytest.fixture
async def photo_url(create_client, team):
    return await upload_file(create_client(team.expert))


async def test_only_expired_passcodes_are_deleted(
    run_job, create_client, adapters, fetch_all, clock
):
    driver = SignInDriver(create_client(), adapters.sms_sender)
    await driver.receive_code("+919876500011")
    clock.advance(hours=2)
    await driver.receive_code("+919876500022")

    await run_job(delete_expired_otps)

    assert await fetch_all(select(OtpChallenge.phone)) == ["+919876500022"]


async def test_upload_unattached_for_90_days_is_deleted(
    run_job, photo_url, settings, fetch_all, clock
):
    clock.advance(days=90)

    await run_job(delete_unattached_uploads)

    assert await fetch_all(select(Media)) == list_stored_files(settings, photo_url) == []


async def test_newer_upload_is_kept(run_job, photo_url, create_client, team, clock):
    clock.advance(days=89, hours=23)

    await run_job(delete_unattached_uploads)

    assert (await create_client(team.expert).get(photo_url)).status_code == 200


async def test_upload_attached_during_a_run_is_kept(
    run_job, photo_url, settings, adapters, team, clock
):
    clock.advance(days=90)

    async with open_transaction(settings, adapters) as context:
        await attach_photo(context, team.expert, photo_url, field="vehiclePhotoUrl")
        await run_job(delete_unattached_uploads)
    await run_job(delete_unattached_uploads)

    assert len(list_stored_files(settings, photo_url)) == 2


async def test_upload_being_deleted_cannot_be_attached(app, photo_url, create_client, team, clock):
    clock.advance(days=90)
    request = post_lead(create_client(team.expert), vehiclePhotoUrl=photo_url)

    response = await race_with_transaction(app, delete_unattached_uploads, request)

    assert_error(response, 422, "media_not_found", field="vehiclePhotoUrl")


async def test_only_consumed_broker_messages_are_deleted(run_job, fetch_all, database_url):
    with Connection(build_broker_url(database_url)) as broker, broker.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.get_nowait().ack()
        queue.put("waiting")

        await run_job(delete_consumed_broker_messages)

        assert await fetch_all(text("SELECT id FROM kombu_message WHERE NOT visible")) == []
        message = queue.get_nowait()
        message.ack()
        assert message.payload == "waiting"
