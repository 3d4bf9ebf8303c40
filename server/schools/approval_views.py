from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsOrganizer
from core.pagination import PageQuerySerializer, build_page_serializer, paginate
from core.validation import validate_data, validate_query
from schools import approval_services
from schools.approval_selectors import get_pending_recruiters, get_requested_schools
from schools.recruiter_serializers import (
    ApproveRecruiterSerializer,
    DirectorySchoolSerializer,
    RecruiterApplicationSerializer,
    RejectionSerializer,
    RequestedSchoolSerializer,
)


class PendingRecruiterListView(SignedInView):
    permission = IsOrganizer

    @extend_schema(
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(RecruiterApplicationSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        page = paginate(get_pending_recruiters(), ["applied_at", "user_id"], query)
        return Response(page.serialize(RecruiterApplicationSerializer))


class ApproveRecruiterView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=ApproveRecruiterSerializer, responses=RecruiterApplicationSerializer)
    def post(self, request: Request, recruiter_id: UUID) -> Response:
        data = validate_data(ApproveRecruiterSerializer, request.data)
        recruiter = approval_services.approve_recruiter(self.viewer, recruiter_id, **data)
        return Response(RecruiterApplicationSerializer(recruiter).data)


class RejectRecruiterView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=RejectionSerializer, responses=RecruiterApplicationSerializer)
    def post(self, request: Request, recruiter_id: UUID) -> Response:
        data = validate_data(RejectionSerializer, request.data)
        recruiter = approval_services.reject_recruiter(self.viewer, recruiter_id, **data)
        return Response(RecruiterApplicationSerializer(recruiter).data)


class RevokeRecruiterView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=RejectionSerializer, responses=RecruiterApplicationSerializer)
    def post(self, request: Request, recruiter_id: UUID) -> Response:
        data = validate_data(RejectionSerializer, request.data)
        recruiter = approval_services.revoke_recruiter(self.viewer, recruiter_id, **data)
        return Response(RecruiterApplicationSerializer(recruiter).data)


class RequestedSchoolListView(SignedInView):
    permission = IsOrganizer

    @extend_schema(
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(RequestedSchoolSerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        page = paginate(get_requested_schools(), ["created_at", "id"], query)
        return Response(page.serialize(RequestedSchoolSerializer))


class ApproveSchoolView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=None, responses=DirectorySchoolSerializer)
    def post(self, request: Request, school_id: UUID) -> Response:
        school = approval_services.approve_school(self.viewer, school_id)
        return Response(DirectorySchoolSerializer(school).data)


class RejectSchoolView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=RejectionSerializer, responses=DirectorySchoolSerializer)
    def post(self, request: Request, school_id: UUID) -> Response:
        data = validate_data(RejectionSerializer, request.data)
        school = approval_services.reject_school(self.viewer, school_id, **data)
        return Response(DirectorySchoolSerializer(school).data)


class UnlistSchoolView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=RejectionSerializer, responses=DirectorySchoolSerializer)
    def post(self, request: Request, school_id: UUID) -> Response:
        data = validate_data(RejectionSerializer, request.data)
        school = approval_services.unlist_school(self.viewer, school_id, **data)
        return Response(DirectorySchoolSerializer(school).data)


class RelistSchoolView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=None, responses=DirectorySchoolSerializer)
    def post(self, request: Request, school_id: UUID) -> Response:
        school = approval_services.relist_school(self.viewer, school_id)
        return Response(DirectorySchoolSerializer(school).data)
