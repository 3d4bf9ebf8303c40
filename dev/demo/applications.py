"""Unclaimed fictional colleges for the school picker, and applications for the approval queue."""

from accounts.models import Role
from demo.world import World
from schools.models import RecruiterProfile, RecruiterStatus, School

# Above every real IPEDS id, so that importing the real directory never collides with these.
FIRST_IPEDS_ID = 990_000_001
COLLEGES = [
    ("Larkspur State University", "Larkspur", "OH", "larkspur.example"),
    ("Larkspur State University-Eastgate Campus", "Eastgate", "OH", "eastgate.larkspur.example"),
    ("Larkspur Community College", "Larkspur", "OH", "lcc.example"),
    ("Saint Orrin's College", "Orrin", "MN", "storrin.example"),
    ("Universidad de Bahía Clara", "Bahía Clara", "PR", "bahiaclara.example"),
]
APPLICATIONS = [
    ("Larkspur State University", "Dana Whitlock", "Director of esports", "dana@larkspur.example"),
    ("Saint Orrin's College", "Marcus Adeyemi", "Assistant coach", "marcus.gg@mailbox.example"),
]


def load_applications(world: World) -> None:
    for ipeds_id, (name, city, state, website) in enumerate(COLLEGES, FIRST_IPEDS_ID):
        School.objects.create(name=name, city=city, state=state, website=website, ipeds_id=ipeds_id)
    for school_name, display_name, title, email in APPLICATIONS:
        applied_at = world.pick_past_time(3, 5)
        RecruiterProfile.objects.create(
            user=world.create_user(email, Role.RECRUITER, applied_at),
            school=School.objects.get(name=school_name),
            display_name=display_name,
            title=title,
            status=RecruiterStatus.PENDING,
            applied_at=applied_at,
        )
