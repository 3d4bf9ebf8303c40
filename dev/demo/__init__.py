from django.db import transaction

from accounts.models import User
from demo.people import load_people
from demo.schools import load_schools
from demo.world import World

# In order. Each loader may use what the earlier ones put into the World.
LOADERS = [
    load_schools,
    load_people,
]


@transaction.atomic
def load_demo_world() -> None:
    if User.objects.exists():
        return
    print("Loading the demo world")
    world = World()
    for load_area in LOADERS:
        load_area(world)
