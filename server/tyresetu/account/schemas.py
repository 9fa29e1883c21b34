from uuid import UUID

from tyresetu.core.schemas import Schema
from tyresetu.users.schemas import LanguageCode, ShopDetail, UserFields


class AccountTerritory(Schema):
    id: UUID
    name: str
    points_per_tyre: int


class AccountTeamLeader(Schema):
    id: UUID
    name: str
    phone: str


class Account(UserFields):
    territory: AccountTerritory | None
    team_leader: AccountTeamLeader | None
    shop: ShopDetail | None


class AccountChanges(Schema):
    language_code: LanguageCode


class Support(Schema):
    support_contact: str
