from collections.abc import Sequence
from dataclasses import asdict, dataclass, fields

from django.db import transaction

from schools.ipeds import College
from schools.models import SEARCH_FIELDS, School

BATCH_SIZE = 200
IMPORTED_FIELDS = [field.name for field in fields(College)]


@dataclass(frozen=True)
class ImportCounts:
    added: int
    updated: int
    unchanged: int


def is_reviewed(school: School) -> bool:
    return school.verified or school.rejected


def is_outdated(school: School, college: College) -> bool:
    return any(getattr(school, name) != getattr(college, name) for name in IMPORTED_FIELDS)


@transaction.atomic
def import_colleges(colleges: Sequence[College]) -> ImportCounts:
    """Add and update directory entries. A school that an Organizer has reviewed is kept."""
    imported_schools = School.objects.select_for_update(no_key=True).exclude(ipeds_id=None)
    schools_by_ipeds_id = {school.ipeds_id: school for school in imported_schools}
    added_schools, updated_schools = [], []
    for college in colleges:
        school = School(**asdict(college))
        school.update_search_fields()
        existing_school = schools_by_ipeds_id.get(college.ipeds_id)
        if existing_school is None:
            added_schools.append(school)
        elif not is_reviewed(existing_school) and is_outdated(existing_school, college):
            school.id = existing_school.id
            updated_schools.append(school)

    School.objects.bulk_create(added_schools, BATCH_SIZE)
    School.objects.bulk_update(updated_schools, [*IMPORTED_FIELDS, *SEARCH_FIELDS], BATCH_SIZE)
    unchanged_count = len(colleges) - len(added_schools) - len(updated_schools)
    return ImportCounts(len(added_schools), len(updated_schools), unchanged_count)
