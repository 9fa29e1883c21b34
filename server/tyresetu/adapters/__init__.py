from dataclasses import dataclass

from tyresetu.adapters.media_storage import DirectoryMediaStorage, MediaStorage
from tyresetu.adapters.sms_sender import SmsSender, SmtpSmsSender
from tyresetu.core.clock import Clock, get_system_time
from tyresetu.core.settings import Settings
from tyresetu.notifications.push_service import DatabasePushService, PushService


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    sms_sender: SmsSender
    media_storage: MediaStorage
    push_service: PushService


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        clock=get_system_time,
        sms_sender=SmtpSmsSender(settings),
        media_storage=DirectoryMediaStorage(settings.media_directory),
        push_service=DatabasePushService(get_system_time),
    )
