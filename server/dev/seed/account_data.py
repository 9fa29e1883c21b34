"""The test logins and their territories."""

from typing import NamedTuple

from tyresetu.models import Role, UserStatus

PUNE = "Pune West"
NASHIK = "Nashik"
COORDINATES_BY_TERRITORY = {PUNE: (18.63, 73.79), NASHIK: (19.99, 73.78)}

ADMIN = "Priya Nair"
ADMIN_PHONE = "9000000001"
LEADER_BY_TERRITORY = {PUNE: "Kavita Rao", NASHIK: "Sanjay Kulkarni"}
DEFAULT_DEALER = "Shree Tyres"
SECOND_DEALER = "Highway Wheels"
NASHIK_DEALER = "Godavari Tyre House"
INACTIVE_DEALER = "Om Sai Tyres"


class StaffSample(NamedTuple):
    phone: str
    name: str
    role: Role
    territory: str


class ExpertSample(NamedTuple):
    phone: str
    name: str
    shop_name: str
    address: str
    pincode: str
    territory: str = PUNE


STAFF = [
    StaffSample("9000000011", LEADER_BY_TERRITORY[PUNE], Role.TEAM_LEADER, PUNE),
    StaffSample("9000000012", LEADER_BY_TERRITORY[NASHIK], Role.TEAM_LEADER, NASHIK),
    StaffSample("9000000021", DEFAULT_DEALER, Role.DEALER, PUNE),
    StaffSample("9000000022", SECOND_DEALER, Role.DEALER, PUNE),
    StaffSample("9000000023", NASHIK_DEALER, Role.DEALER, NASHIK),
    StaffSample("9000000024", INACTIVE_DEALER, Role.DEALER, PUNE),
]

EXPERTS_BY_STATUS = {
    UserStatus.ACTIVE: [
        ExpertSample(
            "9000000031", "Ramesh Patil", "Patil Tyre Works", "Old Highway, Chinchwad", "411019"
        ),
        ExpertSample(
            "9000000032",
            "Joseph Thomas",
            "St. Mary Puncture Shop",
            "Station Road, Dapodi",
            "411012",
        ),
        ExpertSample(
            "9000000033", "Imran Ansari", "Bharat Tyre Service", "Transport Nagar, Nigdi", "411044"
        ),
        ExpertSample("9000000034", "Kishan Lal", "Balaji Tyres", "Bypass, Wakad", "411057"),
        ExpertSample(
            "9000000035", "Sunita Gaikwad", "Gaikwad Tyre Care", "Dwarka Circle", "422011", NASHIK
        ),
        ExpertSample(
            "9000000036",
            "Balwinder Gill",
            "Punjab Tyre Point",
            "Agra Road, Adgaon",
            "422003",
            NASHIK,
        ),
    ],
    UserStatus.PENDING: [
        ExpertSample(
            "9000000041", "Mahesh Shinde", "Shinde Auto Tyres", "Market Yard, Talegaon", "410507"
        ),
        ExpertSample(
            "9000000042", "Murugan Selvam", "Anna Puncture Works", "MIDC Road, Bhosari", "411026"
        ),
        ExpertSample(
            "9000000043", "Rafiq Pathan", "Star Tyre Centre", "Sinnar Phata", "422101", NASHIK
        ),
    ],
    UserStatus.REJECTED: [
        ExpertSample(
            "9000000044", "Deepak Yadav", "Yadav Tyre Repair", "Phase 1, Hinjewadi", "411057"
        ),
    ],
    UserStatus.INACTIVE: [
        ExpertSample("9000000045", "Vilas Kamble", "Kamble Tyres", "Link Road, Pimpri", "411018"),
    ],
}
