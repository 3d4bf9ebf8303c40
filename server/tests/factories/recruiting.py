from io import BytesIO

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from recruiting.models import Opening, SavedPlayer
from recruiting.saved_filters import create_saved_filter
from tests.factories.games import GameFactory
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory, SchoolFactory


class OpeningFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Opening

    school = factory.SubFactory(SchoolFactory)
    game = factory.SubFactory(GameFactory)


class SavedPlayerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SavedPlayer

    recruiter = factory.SubFactory(RecruiterFactory)
    player = factory.SubFactory(PlayerFactory)


def create_filter(recruiter, criteria=None, *, name="My search", notify=True):
    return create_saved_filter(recruiter.user, name=name, criteria=criteria or {}, notify=notify)


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_logo_upload(content=None):
    content = encode_image(Image.new("RGB", (8, 8))) if content is None else content
    return {"file": SimpleUploadedFile("logo.png", content, "image/png")}
