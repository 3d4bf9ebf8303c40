from accounts.models import Role, User
from accounts.permissions import IsSignedIn
from schools.models import RecruiterStatus


def is_verified_recruiter(user: User) -> bool:
    return user.role == Role.RECRUITER and user.recruiter_profile.status == RecruiterStatus.VERIFIED


class IsVerifiedRecruiter(IsSignedIn):
    message = "Only verified recruiters can do that."

    def is_allowed(self, user: User) -> bool:
        return is_verified_recruiter(user)


class IsSchoolEditor(IsVerifiedRecruiter):
    def is_allowed(self, user: User) -> bool:
        return user.role == Role.ORGANIZER or is_verified_recruiter(user)
