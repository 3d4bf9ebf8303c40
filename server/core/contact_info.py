"""Refuses contact information in text that other users read. All contact goes through messaging."""

import re

from anyascii import anyascii
from rest_framework.serializers import ValidationError

DIGIT_WORDS = ["zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine"]
DIGIT_WORD_PATTERN = re.compile(rf"\b({'|'.join(DIGIT_WORDS)})\b")

MAIL_PROVIDER = r"(?:g ?mail|yahoo|hotmail|outlook|icloud|protonmail|aol)"
SPELLED_AT = r"(?:@|[(\[{]at[)\]}]|\bat\b)"
SPELLED_DOT = r"(?:[(\[{]dot[)\]}]|\bdot\b)"
EMAIL_PATTERNS = [
    r"\w@[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}",
    r"\w ?(?:@|[(\[{]at[)\]}]) ?[\w.-]+ ?\. ?(?:com|net|org|edu)\b",
    rf"\w ?{SPELLED_AT} ?[\w.-]+ ?{SPELLED_DOT} ?(?:com|net|org|edu|us|gg|io)\b",
    rf"\w ?{SPELLED_AT} ?{MAIL_PROVIDER}\b",
    rf"\b{MAIL_PROVIDER} ?(?:\.|{SPELLED_DOT}) ?com\b",
    r"\bmy (?:e-?mail|gmail) ?(?:is\b|:)",
]

SEPARATOR = r"[ ._*/-]{0,3}"
PHONE_PATTERNS = [
    rf"(?<!\d)(?:1{SEPARATOR})?\(?[2-9]\d\d\)?{SEPARATOR}\d{{3}}{SEPARATOR}\d{{4}}(?!\d)",
    # Ten single digits with one separator throughout. A run of match scores alternates two.
    r"(?<!\d)\d([ .-])(?:\d\1){8}\d(?!\d)",
    r"\+\d(?:[ ().-]{0,2}\d){9,}",
    # Seven digits alone could be a rating range, such as 900-1200.
    r"\b(?:call|text|txt|phone|cell|number)\b\D{0,10}\d{3}[ .-]?\d{4}(?!\d)",
]

CHAT_APP = r"(?:discord|snapchat|instagram|telegram|whatsapp|tiktok|twitter|facebook|kik|skype)"
# These are also ordinary words: "snap aim", "insta lock", "SC" for South Carolina.
CHAT_APP_NICKNAME = r"(?:snap|insta|disc|cord|ig|sc|dc|fb)"
ANY_CHAT_APP = rf"(?:{CHAT_APP}|{CHAT_APP_NICKNAME})"
# A word with an underscore or trailing digits, such as "may_flick" or "maya09".
HANDLE = r"(?:[a-z0-9]+_\w*|[a-z][a-z.]{2,}\d+)\b"
INVITATION_PATTERNS = [
    rf"\b(?:discord|dsc) ?(?:\.|{SPELLED_DOT}) ?gg\b|(?<![\w.])\.?gg/\w",
    rf"\b(?:{CHAT_APP}|discordapp|x)\.com/",
    r"\b(?:t\.me|wa\.me|m\.me|ig\.me|signal\.me|linktr\.ee|guilded\.gg)/",
    rf"\b(?:{CHAT_APP}|snap|insta|disc|ig) ?(?:name|user|username|tag|id)? ?(?:[:=@]|->) ?\S",
    rf"\b(?:sc|dc|fb) ?[:=] ?[a-z_]|\b{CHAT_APP} - \w",
    rf"\b{ANY_CHAT_APP}\b(?: is| me)?[ -]+{HANDLE}",
    rf"{HANDLE} on {ANY_CHAT_APP}\b",
    rf"\bmy {ANY_CHAT_APP}(?: name| user| username| tag)?(?: is\b|'s\b)",
    rf"\b(?:add|join|follow|check) my (?:{CHAT_APP}|snap|insta|ig|sc|disc)\b",
    rf"\b(?:add|find|follow|message|msg|reach|contact|join) (?:me|us) (?:on|at) {ANY_CHAT_APP}\b",
    r"\b(?:dm|pm|text|txt|snap|e-?mail|facetime|whatsapp) me\b|\bhmu\b|\bhit me up\b",
    r"(?<!\w)@[a-z_][\w.]{2,}",
    # A Discord or Battle.net handle, such as "nova#1234".
    r"[a-z0-9_](?<!rank)(?<!ranked)(?<!peak)(?<!top)#\d{4,5}\b",
]

PATTERNS_BY_DESCRIPTION = {
    "the email address": re.compile("|".join(EMAIL_PATTERNS)),
    "the phone number": re.compile("|".join(PHONE_PATTERNS)),
    "the chat invite or social handle": re.compile("|".join(INVITATION_PATTERNS)),
}


def normalize_text(text: str) -> str:
    """Return text as lower-case ASCII, with single spaces and digit words as digits."""
    ascii_text = " ".join(anyascii(text).lower().split())
    return DIGIT_WORD_PATTERN.sub(lambda match: str(DIGIT_WORDS.index(match[0])), ascii_text)


def find_contact_info(text: str) -> str | None:
    """Return the description of the first kind of contact information in text, or None."""
    normalized_text = normalize_text(text)
    for description, pattern in PATTERNS_BY_DESCRIPTION.items():
        if pattern.search(normalized_text):
            return description
    return None


def validate_no_contact_info(text: str) -> None:
    """A serializer field validator that refuses emails, phone numbers and chat invitations."""
    if description := find_contact_info(text):
        raise ValidationError(
            f"Remove {description}. For your safety, coaches reach you through FirstPick messages.",
            code="contact_info",
        )
