from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsNotOnboarded, IsRecruiter, IsSignedIn
from accounts.serializers import CurrentUserSerializer
from core.errors import ForbiddenError
from core.pagination import Page, build_page_serializer
from core.validation import validate_data, validate_query
from schools.directory import search_directory
from schools.recruiter_serializers import (
    CreateRecruiterSerializer,
    DirectoryQuerySerializer,
    DirectorySchoolSerializer,
    UpdateRecruiterSerializer,
)
from schools.recruiter_services import create_recruiter, update_recruiter


class SchoolDirectoryView(SignedInView):
    permission = IsSignedIn

    @extend_schema(
        operation_id="school_directory_search",
        parameters=[DirectoryQuerySerializer],
        responses=build_page_serializer(DirectorySchoolSerializer),
    )
    def get(self, request: Request) -> Response:
        """Return the 25 best matches. There is no second page: a longer query narrows the list."""
        schools = search_directory(validate_query(DirectoryQuerySerializer, request)["q"])
        return Response(Page(schools, next_cursor=None).serialize(DirectorySchoolSerializer))


class RecruiterCreateView(SignedInView):
    permission = IsNotOnboarded

    @extend_schema(request=CreateRecruiterSerializer, responses={201: CurrentUserSerializer})
    def post(self, request: Request) -> Response:
        data = validate_data(CreateRecruiterSerializer, request.data)
        del data["accepts_terms"]
        recruiter = create_recruiter(self.viewer, **data)
        return Response(CurrentUserSerializer(recruiter.user).data, status=201)


class RecruiterUpdateView(SignedInView):
    permission = IsRecruiter

    @extend_schema(request=UpdateRecruiterSerializer, responses=CurrentUserSerializer)
    def patch(self, request: Request, recruiter_id: UUID) -> Response:
        """A new name or school, or any save after a rejection, makes the recruiter pending."""
        if recruiter_id != self.viewer.id:
            raise ForbiddenError("You can only edit your own profile.")
        data = validate_data(UpdateRecruiterSerializer, request.data, partial=True)
        recruiter = update_recruiter(self.viewer, **data)
        return Response(CurrentUserSerializer(recruiter.user).data)
