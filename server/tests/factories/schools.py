import factory

from accounts.models import Role
from schools.models import RecruiterProfile, RecruiterStatus, School
from tests.factories.accounts import UserFactory


class SchoolFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = School

    name = factory.Sequence(lambda index: f"College {index}")
    state = "OH"
    verified = True


class RecruiterFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RecruiterProfile

    user = factory.SubFactory(UserFactory, role=Role.RECRUITER)
    school = factory.SubFactory(SchoolFactory)
    display_name = factory.Sequence(lambda index: f"Coach {index}")
    title = "Head coach"
    status = RecruiterStatus.VERIFIED
