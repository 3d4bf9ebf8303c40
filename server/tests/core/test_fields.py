import pytest
from rest_framework.exceptions import ValidationError

from core.fields import ProfileTextField


@pytest.mark.parametrize(
    "text",
    [
        "\N{ZERO WIDTH SPACE}",
        "\N{ZERO WIDTH JOINER}" * 3,
        "\N{HANGUL FILLER}" * 3,
        "\N{BRAILLE PATTERN BLANK} \N{VARIATION SELECTOR-16}",
    ],
    ids=ascii,
)
def test_text_that_shows_nothing_is_blank(text):
    with pytest.raises(ValidationError, match="blank"):
        ProfileTextField().run_validation(text)


def test_optional_text_that_shows_nothing_is_empty():
    assert ProfileTextField(allow_blank=True).run_validation("\N{ZERO WIDTH JOINER}") == ""


def test_emoji_sequence_is_kept():
    text = "❤\N{VARIATION SELECTOR-16}\N{ZERO WIDTH JOINER}🔥"

    assert ProfileTextField().run_validation(text) == text
