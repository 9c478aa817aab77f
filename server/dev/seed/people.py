import random
import unicodedata
from typing import NamedTuple


class Login(NamedTuple):
    email: str
    display_name: str
    role: str


ORGANIZER = Login("maya@example.org", "Maya Okonkwo", "Organizer")
STAFF = Login("priya@example.org", "Priya", "Staff")
SPONSOR_REP = Login("leo@example.org", "Leo Brandt", "Sponsor rep")
TEST_LOGINS = [ORGANIZER, STAFF, SPONSOR_REP]

FIRST_NAMES = """Amara Beatriz Chen Dmitri Elena Farid Grace Hannah Ibrahim Jonas Keiko Lucas Mei
Nadia Omar Paolo Quinn Rosa Sofia Tomás Uma Viktor Wanjiru Ximena Yusuf Zoë Aisha Bruno Clara Diego
Emeka Freya Gabriel Hugo Inês João Kwame Léa Marta Noah Olivia Łukasz Rahul Sara Thiago Anouk Björn
Camille Daniel Esra""".split()  # noqa: SIM905
LAST_NAMES = """Okafor Conceição Kovalenko Schäfer Lindqvist Tanaka Rahman Núñez Moreau Fischer
Adeyemi Costa Demir Nair Petrov Berg O’Brien Dvořák Nguyễn Silva Haddad Kim Rossi Andersen Mensah
Novak Ferreira Patel García Jansen Yamamoto Walsh Kowalski Almeida Cohen Mbeki Larsen Duarte Singh
Weber""".split()  # noqa: SIM905
COMPANIES = [
    "Northwind Labs",
    "Atlas Freight",
    "Orbit",
    "Kite Studio",
    "Fernhill Bank",
    "Lumen Health",
    "Paperplane",
    "Tidewater Energy",
    None,
]


def generate_people(*, count: int, generator: random.Random) -> list[dict[str, str | None]]:
    """Return attendee fields for `count` people with distinct names and addresses."""
    names = [(first, last) for first in FIRST_NAMES for last in LAST_NAMES]
    return [
        {
            "first_name": first_name,
            "last_name": last_name,
            "email": f"{_convert_to_ascii(first_name)}.{_convert_to_ascii(last_name)}@example.org",
            "phone": f"+4420794600{index:02d}" if index < 100 else None,
            "company": generator.choice(COMPANIES),
        }
        for index, (first_name, last_name) in enumerate(generator.sample(names, count))
    ]


def _convert_to_ascii(name: str) -> str:
    return unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode().lower()
