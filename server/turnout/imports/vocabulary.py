"""The words by which columns and values are recognized, in the form that `normalize_text` gives."""

import re
import unicodedata
from enum import StrEnum


class ImportField(StrEnum):
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    FULL_NAME = "full_name"
    EMAIL = "email"
    PHONE = "phone"
    COMPANY = "company"
    TICKET_TYPE = "ticket_type"
    STATUS = "status"
    STAFF_NOTE = "staff_note"


def normalize_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents and punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    return " ".join(re.findall(r"[^\W_]+", re.sub("[\u0300-\u036f]", "", decomposed_text)))


def get_ticket_key(name: str) -> str:
    """Return the form in which ticket names are compared. Signs stay, as in "VIP+"."""
    return unicodedata.normalize("NFKC", name).casefold().rstrip(".")


def _split_words(text: str) -> frozenset[str]:
    return frozenset(normalize_text(text).split())


# The first or last name beside a column for the other one, and otherwise the full name.
AMBIGUOUS_NAME_HEADERS = _split_words("name names nom nombre nome naam namn navn имя")

# Each header is written without its spaces and without the qualifiers and fillers below.
HEADERS_BY_FIELD = {
    ImportField.FIRST_NAME: _split_words("""
        firstname first fname givenname forename namefirst namefirstname namegivenname
        vorname namevorname prénom nombres primeironome voornaam förnamn fornavn imię 名
    """),
    ImportField.LAST_NAME: _split_words("""
        lastname last lname surname familyname namelast namelastname namefamilyname
        nachname namenachname familienname nomfamille apellido apellidos sobrenome apelido
        cognome achternaam efternamn etternavn efternavn nazwisko фамилия 姓
    """),
    ImportField.FULL_NAME: AMBIGUOUS_NAME_HEADERS
    | _split_words("""
        fullname displayname firstlastname namesurname vollständigername nomcomplet
        nombrecompleto nombreapellidos nomecompleto фио 姓名 氏名 名前
    """),
    ImportField.EMAIL: _split_words("""
        email emails mail emailaddress emailid emailadresse adresseemail adressemail courriel
        correo correoelectrónico endereçoemail indirizzoemail emailadres epost почта 邮箱
        メールアドレス
    """),
    ImportField.PHONE: _split_words("""
        phone telephone tel mobile mobilephone cell cellphone sms smsphone whatsapp
        telefon telefonnummer handy handynummer mobil portable teléfono móvil celular
        telefone telemóvel cellulare telefoon telefoonnummer mobiel телефон 电话 手机 電話番号
    """),
    ImportField.COMPANY: _split_words("""
        company companyname organization organisation organizationname organisationname org
        companyorganization companyorganisation companyinstitution organizationcompany
        employer institution affiliation firma unternehmen entreprise société empresa azienda
        bedrijf företag компания 公司 会社名
    """),
    ImportField.TICKET_TYPE: _split_words("""
        ticket tickettype ticketname ticketclass tickettier product passtype registrationtype
        produkt ticketart typebillet billet tipoentrada entrada
    """),
    ImportField.STATUS: _split_words("""
        status approvalstatus registrationstatus ticketstatus paymentstatus rsvp rsvpstatus
        response statut estado stato
    """),
    ImportField.STAFF_NOTE: _split_words("staffnote staffnotes noteforstaff"),
}

ATTENDEE_QUALIFIERS = _split_words("attendee guest participant registrant holder teilnehmer")
BUYER_QUALIFIERS = _split_words("buyer purchaser order billing invoice customer booker käufer")
MOBILE_QUALIFIERS = _split_words("mobile cell cellphone sms handy mobil portable móvil celular")
HEADER_FILLERS = _split_words("""
    what is s your please enter the and of y de required optional value number no nr numéro
    contact user primary work business home personal
""")

# A status with one of these words marks a row as cancelled, declined or refunded.
CANCELLED_STATUS_PATTERN = re.compile(
    r"\b(cancell?ed|declined|denied|rejected|(?<!partially )refunded|void(ed)?|deleted|expired"
    r"|transferred|not (attending|going|coming)|storniert|abgesagt|abgelehnt|erstattet"
    r"|annulee?|refusee?|remboursee?|cancelad[oa]|reembolsad[oa])\b"
)

# A ticket name with one of these words is for online attendance, unless it also names the venue.
VIRTUAL_TICKET_PATTERN = re.compile(
    r"\b(online|on line|virtual|virtuell?|virtuale|remote|remoto|live ?stream|stream(ing)?"
    r"|webinar|en ligne|en linea)\b"
)
IN_PERSON_TICKET_PATTERN = re.compile(
    r"\b(in ?person|on ?site|venue|physical|presencial|presentiel|vor ort)\b"
)

# What people and exports write in an email, phone or company cell that has no value.
EMPTY_VALUES = frozenset(
    {"-", "--", "—", "–", "n/a", "#n/a", "na", "none", "null", "info requested"}
)
NAME_SUFFIXES = _split_words("jr sr ii iii iv phd md esq mba")
HONORIFICS = _split_words("mr mrs ms miss mx dr prof sir dame rev")
