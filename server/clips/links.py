"""Recognizes video links by their form. The server never requests a link."""

import re
from urllib.parse import urlsplit

from django.core.exceptions import ValidationError

MAX_URL_LENGTH = 500

YOUTUBE_ID = r"[\w-]{11}"
TAIL = r"/?(?:[?#].*)?"
# Each pattern matches a whole URL without its scheme and any "www." or "m." prefix.
URL_PATTERNS_BY_SITE = {
    "YouTube": [
        rf"youtu\.be/{YOUTUBE_ID}{TAIL}",
        rf"youtube\.com/watch/?\?(?:[^#]*&)?v={YOUTUBE_ID}(?:[&#].*)?",
        rf"youtube(?:-nocookie)?\.com/(?:shorts|live|embed)/{YOUTUBE_ID}{TAIL}",
        rf"youtube\.com/clip/[\w-]+{TAIL}",
    ],
    "Twitch": [
        rf"clips\.twitch\.tv/(?:\w+/)?[\w-]+{TAIL}",
        rf"twitch\.tv/(?:\w+/)?clip/[\w-]+{TAIL}",
        rf"twitch\.tv/(?:videos|\w+/v|\w+/video)/\d+{TAIL}",
    ],
    "Medal": [
        rf"medal\.tv/(?:[a-z-]+/)?(?:games/[\w-]+/)?clips?/[\w-]+(?:/[\w-]+)?{TAIL}",
        r"medal\.tv/?\?(?:[^#]*&)?contentId=[\w-]+(?:[&#].*)?",
    ],
    "Streamable": [rf"streamable\.com/(?:[eos]/)?[a-z0-9]{{4,8}}{TAIL}"],
    "Vimeo": [
        rf"vimeo\.com/\d+(?:/[0-9a-f]+)?{TAIL}",
        rf"vimeo\.com/(?:channels/[\w-]+|(?:groups|showcase)/[\w-]+/videos?)/\d+{TAIL}",
        rf"player\.vimeo\.com/video/\d+{TAIL}",
    ],
}


def get_site_name(url: str) -> str | None:
    """Return the name of the site on which the https URL is a video, or None."""
    for site_name, patterns in URL_PATTERNS_BY_SITE.items():
        pattern = rf"https://(?:www\.|m\.)?(?:{'|'.join(patterns)})"
        if re.fullmatch(pattern, url, re.ASCII | re.IGNORECASE):
            return site_name
    return None


def parse_video_url(pasted_text: str) -> str:
    """Return the first video URL in pasted_text, which may be a share message or an embed code."""
    for word in re.findall(r"""[^\s"'<>()]+""", pasted_text.replace("&amp;", "&")):
        url = "https://" + re.sub(r"(?i)^https?://", "", word).rstrip(".,!")
        if len(url) > MAX_URL_LENGTH or get_site_name(url) is None:
            continue
        if word.lower().startswith("http://"):
            raise ValidationError("Use a link that starts with https://.")
        parts = urlsplit(url)
        return parts._replace(netloc=parts.netloc.lower()).geturl()
    raise ValidationError(
        "Paste a link to one video on YouTube, Twitch, Medal, Streamable or Vimeo."
    )
