import pytest
from rest_framework.serializers import ValidationError

from core.contact_info import validate_no_contact_info


@pytest.mark.parametrize(
    "text",
    [
        "maya.o@example.com",
        "Reach me: MAYA @ example . com",
        "maya at example dot com",
        "maya(at)example(dot)org",
        "maya [at] example.com",
        "maya09@gmail",
        "maya at gmail",
        "ｍａｙａ＠ｅｘａｍｐｌｅ．ｃｏｍ",
        "maya@\u200bexample.com",
    ],
)
def test_email_address_is_refused(text):
    with pytest.raises(ValidationError, match="email address"):
        validate_no_contact_info(text)


@pytest.mark.parametrize(
    "text",
    [
        "614-555-0142",
        "(614) 555-0142",
        "6145550142",
        "+1 614.555.0142",
        "614 – 555 – 0142",
        "6 1 4 5 5 5 0 1 4 2",
        "six one four five five five zero one four two",
        "+44 20 7946 0958",
        "call 555-0142",
    ],
)
def test_phone_number_is_refused(text):
    with pytest.raises(ValidationError, match="phone number"):
        validate_no_contact_info(text)


@pytest.mark.parametrize(
    "text",
    [
        "discord.gg/abc123",
        "join .gg/novas",
        "https://discord.com/invite/abc",
        "Discord: mayflick",
        "discord - mayflick",
        "my snap is mayflick",
        "sc: mayflick",
        "snap maya09",
        "add me on insta",
        "may_flick on ig",
        "IG @mayflick",
        "@mayflick everywhere",
        "dm me for scrims",
        "HMU",
        "mayflick#1234",
        "t.me/mayflick",
        "instagram.com/mayflick",
    ],
)
def test_chat_invitation_is_refused(text):
    with pytest.raises(ValidationError, match="chat invite"):
        validate_no_contact_info(text)


@pytest.mark.parametrize(
    "text",
    [
        "Varsity captain 2025-2026, 2026-2027. Class of 2028.",
        "ACS 262, K/D 1.31, ADR 158.4, HS 28%",
        "MMR 900-1200 in 2v2, 1450 in 3v3",
        "GSP 14,250,000 (14250000)",
        "Won 2-1 3-0 2-0 3-1 2-1 13-11",
        "SAT 1450, ACT 32, GPA 3.85",
        "Peak rank #1234, now Top 500",
        "1v4 retake @ State finals 01/10/2027",
        "I insta lock Jett and have good snap aim",
        "I moderate our team's Discord server",
        "Discord is where we review scrims",
        "From Columbia, SC. I warm up in DM.",
        "Friends call me Maya",
        "Shot caller at Lincoln High. Comms are my strength.",
        "tracker.gg/valorant",
        "Immortal 2, 145 RR",
        "Zoë Núñez 李明",
    ],
)
def test_ordinary_text_is_accepted(text):
    assert validate_no_contact_info(text) is None
