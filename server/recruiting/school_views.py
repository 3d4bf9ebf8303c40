from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from core.pagination import build_page_serializer
from core.validation import validate_data, validate_query
from recruiting import school_editing
from recruiting.openings import describe_opening
from recruiting.school_pages import build_school_profile, list_schools
from recruiting.school_serializers import (
    OpeningInputSerializer,
    OpeningSerializer,
    SchoolCardSerializer,
    SchoolChangesSerializer,
    SchoolProfileSerializer,
    SchoolQuerySerializer,
)
from schools.permissions import IsSchoolEditor, IsVerifiedRecruiter
from schools.profiles import get_editable_school, get_visible_school


class SchoolListView(SignedInView):
    @extend_schema(
        operation_id="schools_list",
        parameters=[SchoolQuerySerializer],
        responses=build_page_serializer(SchoolCardSerializer),
    )
    def get(self, request: Request) -> Response:
        return Response(list_schools(self.viewer, validate_query(SchoolQuerySerializer, request)))


class SchoolDetailView(SignedInView):
    method_permissions = {"PATCH": IsSchoolEditor}

    @extend_schema(responses=SchoolProfileSerializer)
    def get(self, request: Request, school_id: UUID) -> Response:
        school = get_visible_school(self.viewer, school_id)
        return Response(build_school_profile(self.viewer, school))

    @extend_schema(request=SchoolChangesSerializer, responses=SchoolProfileSerializer)
    def patch(self, request: Request, school_id: UUID) -> Response:
        school = get_editable_school(self.viewer, school_id)
        changes = validate_data(SchoolChangesSerializer, request.data, partial=True)
        school = school_editing.update_school(self.viewer, school, changes)
        return Response(build_school_profile(self.viewer, school))


class OpeningListView(SignedInView):
    permission = IsVerifiedRecruiter

    @extend_schema(request=OpeningInputSerializer, responses={201: OpeningSerializer})
    def post(self, request: Request, school_id: UUID) -> Response:
        school = get_editable_school(self.viewer, school_id)
        fields = validate_data(OpeningInputSerializer, request.data)
        return Response(describe_opening(school_editing.create_opening(school, fields)), status=201)


class OpeningDetailView(SignedInView):
    permission = IsVerifiedRecruiter

    @extend_schema(request=OpeningInputSerializer, responses=OpeningSerializer)
    def put(self, request: Request, school_id: UUID, opening_id: UUID) -> Response:
        school = get_editable_school(self.viewer, school_id)
        fields = validate_data(OpeningInputSerializer, request.data)
        opening = school_editing.replace_opening(school, opening_id, fields)
        return Response(describe_opening(opening))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, school_id: UUID, opening_id: UUID) -> Response:
        school_editing.delete_opening(get_editable_school(self.viewer, school_id), opening_id)
        return Response(status=204)
