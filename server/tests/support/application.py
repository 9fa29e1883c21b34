from tests.support.database import delete_all_rows
from tests.support.fakes import FakeSmsSender
from tyresetu.adapters import Adapters
from tyresetu.adapters.media_storage import DirectoryMediaStorage
from tyresetu.notifications.push_service import DatabasePushService


def create_test_adapters(settings, clock):
    return Adapters(
        clock=clock,
        sms_sender=FakeSmsSender(),
        media_storage=DirectoryMediaStorage(settings.media_directory),
        push_service=DatabasePushService(clock),
    )


async def reset_app(app, settings, adapters):
    await delete_all_rows(app.state.session_factory)
    app.state.settings = settings
    app.state.adapters = adapters
    return app
