import pytest
from django.core.exceptions import ValidationError

from clips.links import get_site_name, parse_video_url

URLS_BY_SITE = {
    "YouTube": [
        "https://youtu.be/aB3_dE6-gH9?si=Xy12&t=42",
        "https://www.youtube.com/watch?v=aB3_dE6-gH9",
        "https://m.youtube.com/watch?feature=shared&v=aB3_dE6-gH9&list=PL1",
        "https://youtube.com/shorts/aB3_dE6-gH9?si=Xy12",
        "https://www.youtube.com/live/aB3_dE6-gH9?feature=share",
        "https://youtube.com/clip/UgkxAb-cD_12?si=Xy12",
        "https://www.youtube-nocookie.com/embed/aB3_dE6-gH9",
    ],
    "Twitch": [
        "https://clips.twitch.tv/BraveCalmOtter-aB3_dE6",
        "https://www.twitch.tv/may_flick/clip/BraveCalmOtter-aB3_dE6?filter=clips",
        "https://m.twitch.tv/clip/BraveCalmOtter?tt_medium=mobile_web_share",
        "https://www.twitch.tv/videos/1234567890?t=1h2m3s",
        "https://www.twitch.tv/may_flick/v/1234567890?sr=a",
    ],
    "Medal": [
        "https://medal.tv/games/valorant/clips/jAb12Cd/d1337xYz?invite=cr-MSxa",
        "https://medal.tv/fr/games/rocket-league/clips/jAb12Cd",
        "https://medal.tv/clips/12345678/d1337xYz",
        "https://medal.tv/?contentId=jAb12Cd&invite=cr-MSxa",
    ],
    "Streamable": ["https://streamable.com/ab12cd", "https://streamable.com/e/ab12cd?autoplay=1"],
    "Vimeo": [
        "https://vimeo.com/123456789?share=copy#t=10",
        "https://vimeo.com/123456789/0a1b2c3d4e",
        "https://vimeo.com/channels/esports/123456789",
        "https://vimeo.com/showcase/123/video/456",
        "https://player.vimeo.com/video/123456789?h=0a1b2c",
    ],
}


@pytest.mark.parametrize(
    ("site_name", "url"), [(name, url) for name, urls in URLS_BY_SITE.items() for url in urls]
)
def test_share_url_is_accepted_unchanged(site_name, url):
    assert parse_video_url(url) == url
    assert get_site_name(url) == site_name


@pytest.mark.parametrize(
    "pasted_text",
    [
        "youtu.be/aB3_dE6-gH9",
        "  https://youtu.be/aB3_dE6-gH9\n",
        "Https://YouTu.be/aB3_dE6-gH9",
        "Check out my clip: https://youtu.be/aB3_dE6-gH9. #valorant",
        '<iframe width="560" src="https://youtu.be/aB3_dE6-gH9"></iframe>',
    ],
)
def test_pasted_text_gives_the_clean_url(pasted_text):
    assert parse_video_url(pasted_text) == "https://youtu.be/aB3_dE6-gH9"


@pytest.mark.parametrize(
    "pasted_text",
    [
        "my best clip",
        "https://video.example/watch?v=aB3_dE6-gH9",
        "https://youtube.com.video.example/watch?v=aB3_dE6-gH9",
        "https://youtube.com@video.example/watch?v=aB3_dE6-gH9",
        "https://video.example/youtu.be/aB3_dE6-gH9",
        "https://youtu.be:8443/aB3_dE6-gH9",
        "ftp://youtu.be/aB3_dE6-gH9",
        "https://www.youtube.com/redirect?q=https://video.example",
        "https://www.youtube.com/@mayflick",
        "https://www.twitch.tv/may_flick",
        "https://medal.tv/u/mayflick",
        "https://vimeo.com/mayflick",
        f"https://vimeo.com/123?note={'a' * 500}",
    ],
)
def test_other_text_is_refused(pasted_text):
    with pytest.raises(ValidationError, match="Paste a link to one video"):
        parse_video_url(pasted_text)


def test_http_url_is_refused_with_its_cause():
    with pytest.raises(ValidationError, match="starts with https"):
        parse_video_url("http://vimeo.com/123")
