from schools.models import RecruiterStatus
from tests.factories.schools import RecruiterFactory, SchoolFactory
from tests.permissions.table import SIGNED_IN, Call, add_row

ORGANIZER = ["organizer"]
REASON = {"reason": "Not listed on the school's staff page."}


def add_recruiter_decision_row(decision, status, data=None):
    add_row(
        "POST",
        f"/recruiters/<uuid:recruiter_id>/{decision}",
        allow=ORGANIZER,
        build_call=lambda world: Call(
            f"/recruiters/{RecruiterFactory(status=status).pk}/{decision}", data
        ),
    )


def add_school_decision_row(decision, data=None, **school_fields):
    add_row(
        "POST",
        f"/schools/<uuid:school_id>/{decision}",
        allow=ORGANIZER,
        build_call=lambda world: Call(
            f"/schools/{SchoolFactory(**school_fields).id}/{decision}", data
        ),
    )


add_row("GET", "/school-directory", allow=SIGNED_IN)
add_row(
    "POST",
    "/recruiters",
    allow=["not_onboarded"],
    build_call=lambda world: Call(
        data={"title": "Head coach", "school_id": world.school.id, "accepts_terms": True}
    ),
)
add_row(
    "PATCH",
    "/recruiters/<uuid:recruiter_id>",
    allow=["rejected_recruiter"],
    build_call=lambda world: Call(f"/recruiters/{world.rejected_recruiter.pk}", {"title": "Coach"}),
)
add_row("GET", "/approvals/recruiters", allow=ORGANIZER)
add_row("GET", "/approvals/schools", allow=ORGANIZER)
add_recruiter_decision_row("approve", RecruiterStatus.PENDING)
add_recruiter_decision_row("reject", RecruiterStatus.PENDING, REASON)
add_recruiter_decision_row("revoke", RecruiterStatus.VERIFIED, REASON)
add_school_decision_row("approve", verified=False)
add_school_decision_row("reject", REASON, verified=False)
add_school_decision_row("unlist", REASON)
add_school_decision_row("relist", verified=False, rejected=True)
