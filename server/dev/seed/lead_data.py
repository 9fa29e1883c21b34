from enum import Enum, auto
from typing import NamedTuple

from dev.seed.account_data import INACTIVE_DEALER, NASHIK_DEALER, SECOND_DEALER
from tyresetu.models import LeadCategory, VehicleType


class Vehicle(NamedTuple):
    type: VehicleType
    make_model: str
    tyre_size: str
    tyre_price: int


class Outcome(Enum):
    """The last step of a lead's history."""

    NEW = auto()
    FOLLOW_UP_OVERDUE = auto()
    FOLLOW_UP_DUE = auto()
    FOLLOW_UP_LATER = auto()
    LOST = auto()
    SALE_PENDING = auto()
    SALE_REJECTED = auto()
    WON = auto()
    REVERSED = auto()


class SaleOptions(NamedTuple):
    is_brand_tyre: bool = True
    is_recorded_by_expert: bool = False
    has_pdf_invoice: bool = False
    # Fixed values, for raising reviewer warnings.
    invoice_number: str | None = None
    invoice_age_days: int = 0
    first_serial: str | None = None


class LeadSample(NamedTuple):
    age_days: int
    customer_name: str
    vehicle: Vehicle
    tyre_count: int
    category: LeadCategory
    outcome: Outcome
    # Allotted by the team leader, instead of the territory's default.
    dealer: str | None = None
    sale: SaleOptions = SaleOptions()


ACTIVA = Vehicle(VehicleType.TWO_WHEELER, "Activa", "90/100-10", 1350)
JUPITER = Vehicle(VehicleType.TWO_WHEELER, "Jupiter", "90/90-12", 1500)
BAJAJ_RE = Vehicle(VehicleType.THREE_WHEELER, "Bajaj RE", "4.00-8", 1450)
APE = Vehicle(VehicleType.THREE_WHEELER, "Piaggio Ape", "4.50-10", 1900)
SWIFT = Vehicle(VehicleType.CAR, "Swift", "165/80R14", 4200)
ALTO = Vehicle(VehicleType.CAR, "Alto", "145/80R12", 2850)
BALENO = Vehicle(VehicleType.CAR, "Baleno", "185/65R15", 5600)
ACE = Vehicle(VehicleType.LCV, "Tata Ace", "145R12LT", 3100)
BOLERO = Vehicle(VehicleType.LCV, "Bolero Pickup", "7.00R15", 7400)
TATA_1613 = Vehicle(VehicleType.TRUCK, "Tata 1613", "10.00-20", 17500)
LEYLAND = Vehicle(VehicleType.TRUCK, "Ashok Leyland", "295/90R20", 22800)
SWARAJ = Vehicle(VehicleType.TRACTOR, "Swaraj 744", "13.6-28", 24500)

OTHER_BRAND = SaleOptions(is_brand_tyre=False)
BY_EXPERT = SaleOptions(is_recorded_by_expert=True)
PDF_INVOICE = SaleOptions(has_pdf_invoice=True)
SHARED_INVOICE = SaleOptions(invoice_number="ST/0412")
SHARED_SERIAL = SaleOptions(first_serial="K7A2291045")
FIXED_SERIAL = SaleOptions(first_serial="K7A2290988")
OLD_INVOICE = SaleOptions(invoice_age_days=12, is_recorded_by_expert=True)

HOT, WARM, COLD = LeadCategory.HOT, LeadCategory.WARM, LeadCategory.COLD

LEADS_BY_EXPERT = {
    "Ramesh Patil": [
        LeadSample(88, "Deccan Roadlines", LEYLAND, 6, HOT, Outcome.WON),
        LeadSample(79, "Prakash Joshi", ALTO, 4, WARM, Outcome.WON),
        LeadSample(72, "Rekha Bhosale", ACTIVA, 1, COLD, Outcome.LOST),
        LeadSample(64, "Dattatray Kale", SWARAJ, 2, HOT, Outcome.WON, SECOND_DEALER),
        LeadSample(55, "Arif Sayyed", BAJAJ_RE, 3, HOT, Outcome.WON, sale=BY_EXPERT),
        LeadSample(47, "Neha Kapoor", BALENO, 2, WARM, Outcome.WON, sale=OTHER_BRAND),
        LeadSample(41, "Sahyadri Cargo", TATA_1613, 6, HOT, Outcome.WON),
        LeadSample(33, "Yogesh Pawar", ACE, 2, WARM, Outcome.LOST),
        LeadSample(26, "Sana Travels", BOLERO, 4, HOT, Outcome.WON),
        LeadSample(15, "Nitin More", SWIFT, 2, HOT, Outcome.REVERSED),
        LeadSample(12, "Lata Sawant", JUPITER, 1, COLD, Outcome.FOLLOW_UP_LATER),
        LeadSample(10, "Ganesh Dairy", ACE, 2, WARM, Outcome.FOLLOW_UP_OVERDUE),
        LeadSample(8, "Farida Khan", APE, 3, HOT, Outcome.WON, sale=SHARED_INVOICE),
        LeadSample(7, "Rohit Agarwal", BALENO, 2, HOT, Outcome.SALE_REJECTED),
        LeadSample(6, "Ajay Thorat", ALTO, 2, WARM, Outcome.LOST),
        LeadSample(6, "Baban Shelke", SWARAJ, 2, HOT, Outcome.NEW, INACTIVE_DEALER),
        LeadSample(5, "Om Logistics", LEYLAND, 10, HOT, Outcome.WON, sale=FIXED_SERIAL),
        LeadSample(5, "Pooja Chavan", SWIFT, 2, HOT, Outcome.SALE_PENDING, sale=SHARED_INVOICE),
        LeadSample(4, "Meena Iyer", ACTIVA, 1, COLD, Outcome.NEW),
        LeadSample(4, "Mauli Transport", BOLERO, 4, HOT, Outcome.SALE_PENDING, sale=PDF_INVOICE),
        LeadSample(3, "Salim Shaikh", BAJAJ_RE, 1, WARM, Outcome.FOLLOW_UP_DUE),
        LeadSample(2, "Vikram Jadhav", BALENO, 4, HOT, Outcome.WON),
        LeadSample(1, "Anita Deshmukh", SWIFT, 2, HOT, Outcome.FOLLOW_UP_DUE),
        LeadSample(0, "Gurpreet Singh", TATA_1613, 4, HOT, Outcome.NEW),
    ],
    "Joseph Thomas": [
        LeadSample(84, "Mary D'Souza", SWIFT, 4, HOT, Outcome.WON),
        LeadSample(61, "Konkan Freight", TATA_1613, 4, HOT, Outcome.WON, SECOND_DEALER),
        LeadSample(38, "Suresh Menon", JUPITER, 2, WARM, Outcome.LOST),
        LeadSample(21, "Kiran Salunkhe", ACE, 4, HOT, Outcome.WON),
        LeadSample(9, "Ashok Mane", APE, 2, HOT, Outcome.FOLLOW_UP_OVERDUE, SECOND_DEALER),
        LeadSample(5, "Indrayani Movers", TATA_1613, 6, HOT, Outcome.WON),
        LeadSample(4, "Leena George", ALTO, 2, WARM, Outcome.NEW, INACTIVE_DEALER),
        LeadSample(4, "Harish Shetty", BALENO, 1, COLD, Outcome.LOST),
        LeadSample(3, "Tushar Gawade", SWIFT, 4, HOT, Outcome.SALE_PENDING, sale=SHARED_SERIAL),
        LeadSample(0, "Swati Naik", JUPITER, 2, WARM, Outcome.NEW),
    ],
    "Imran Ansari": [
        LeadSample(76, "Janata Carriers", LEYLAND, 8, HOT, Outcome.WON, SECOND_DEALER),
        LeadSample(50, "Manoj Tiwari", BAJAJ_RE, 1, COLD, Outcome.LOST),
        LeadSample(29, "Zoya Merchant", BALENO, 4, WARM, Outcome.WON),
        LeadSample(7, "Sagar Landge", BOLERO, 2, WARM, Outcome.FOLLOW_UP_LATER, SECOND_DEALER),
        LeadSample(5, "Naveen Reddy", SWIFT, 2, WARM, Outcome.LOST),
        LeadSample(4, "Raju Waghmare", APE, 1, COLD, Outcome.LOST),
        LeadSample(3, "Akbar Qureshi", ACE, 4, HOT, Outcome.WON, SECOND_DEALER),
        LeadSample(2, "Amol Kadam", SWIFT, 2, HOT, Outcome.SALE_PENDING, sale=SHARED_SERIAL),
        LeadSample(2, "Pavana Builders", TATA_1613, 2, HOT, Outcome.FOLLOW_UP_DUE),
    ],
    "Kishan Lal": [
        LeadSample(44, "Bhavna Shah", ACTIVA, 2, HOT, Outcome.WON, sale=BY_EXPERT),
        LeadSample(18, "Tukaram Bodke", SWARAJ, 2, COLD, Outcome.FOLLOW_UP_LATER),
        LeadSample(5, "Ritu Verma", ALTO, 1, COLD, Outcome.LOST),
        LeadSample(3, "Mulshi Agro", BOLERO, 4, HOT, Outcome.NEW, INACTIVE_DEALER),
        LeadSample(2, "Sachin Barne", JUPITER, 2, HOT, Outcome.SALE_PENDING, sale=OLD_INVOICE),
    ],
    "Sunita Gaikwad": [
        LeadSample(81, "Niphad Grape Farms", SWARAJ, 2, HOT, Outcome.WON, NASHIK_DEALER),
        LeadSample(58, "Hemant Ahire", SWIFT, 2, WARM, Outcome.LOST, NASHIK_DEALER),
        LeadSample(35, "Panchavati Tours", BALENO, 4, HOT, Outcome.WON, NASHIK_DEALER),
        LeadSample(11, "Jyoti Bagul", ACTIVA, 2, WARM, Outcome.FOLLOW_UP_DUE, NASHIK_DEALER),
        LeadSample(4, "Lasalgaon Traders", BOLERO, 4, HOT, Outcome.WON, NASHIK_DEALER),
        LeadSample(1, "Sandeep Wagh", BAJAJ_RE, 3, HOT, Outcome.NEW),
    ],
    "Balwinder Gill": [
        LeadSample(68, "Malwa Roadways", LEYLAND, 10, HOT, Outcome.WON, NASHIK_DEALER),
        LeadSample(23, "Kasara Transport", TATA_1613, 4, WARM, Outcome.LOST, NASHIK_DEALER),
        LeadSample(13, "Harjeet Sandhu", TATA_1613, 6, HOT, Outcome.WON, NASHIK_DEALER),
        LeadSample(3, "Ozar Cold Storage", ACE, 2, HOT, Outcome.SALE_PENDING, NASHIK_DEALER),
        LeadSample(2, "Vinod Sonawane", ALTO, 1, COLD, Outcome.NEW),
    ],
}
