from django.db import transaction
from django.test import override_settings

from accounts.models import User
from demo.applications import load_applications
from demo.clips import load_clips
from demo.messages import load_messages
from demo.people import load_people
from demo.ranks import load_ranks
from demo.recruiting import load_recruiting
from demo.reports import load_reports
from demo.schools import load_schools
from demo.tournaments import load_tournaments
from demo.world import World

# In order. Each loader may use what the earlier ones put into the World.
LOADERS = [
    load_schools,
    load_people,
    load_clips,
    load_tournaments,
    load_ranks,
    load_messages,
    load_reports,
    load_applications,
    load_recruiting,
]


# No socket is open yet, so the thousands of events need not travel to Redis.
@override_settings(CHANNEL_LAYERS={"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}})
@transaction.atomic
def load_demo_world() -> None:
    if User.objects.exists():
        return
    print("Loading the demo world")
    world = World()
    for load_area in LOADERS:
        load_area(world)
