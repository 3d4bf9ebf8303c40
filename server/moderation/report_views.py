from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsOrganizer
from core.pagination import build_page_serializer, paginate
from core.validation import validate_data, validate_query
from moderation.models import ReportStatus
from moderation.reports import file_report, record_evidence_access, resolve_report
from moderation.selectors import get_reports
from moderation.serializers import (
    FiledReportSerializer,
    NewReportSerializer,
    ReportDetailSerializer,
    ReportQuerySerializer,
    ReportResolutionSerializer,
    ReportSerializer,
)


class ReportListView(SignedInView):
    method_permissions = {"GET": IsOrganizer}

    @extend_schema(
        operation_id="reports_list",
        parameters=[ReportQuerySerializer],
        responses=build_page_serializer(ReportSerializer),
    )
    def get(self, request: Request) -> Response:
        """List reports, newest first. With status=open the longest-waiting comes first."""
        query = validate_query(ReportQuerySerializer, request)
        filters = {name: query[name] for name in ("status", "reported_user_id") if name in query}
        is_queue = query.get("status") == ReportStatus.OPEN
        ordering = ["created_at", "id"] if is_queue else ["-created_at", "-id"]
        page = paginate(get_reports().filter(**filters), ordering, query)
        return Response(page.serialize(ReportSerializer))

    @extend_schema(request=NewReportSerializer, responses={201: FiledReportSerializer})
    def post(self, request: Request) -> Response:
        report = file_report(self.viewer, **validate_data(NewReportSerializer, request.data))
        return Response(FiledReportSerializer(report).data, status=201)


class ReportDetailView(SignedInView):
    permission = IsOrganizer

    @extend_schema(responses=ReportDetailSerializer)
    def get(self, request: Request, report_id: UUID) -> Response:
        report = get_object_or_404(get_reports(), id=report_id)
        record_evidence_access(self.viewer, report)
        return Response(ReportDetailSerializer(report, context={"viewer_id": self.viewer.id}).data)


class ResolveReportView(SignedInView):
    permission = IsOrganizer

    @extend_schema(request=ReportResolutionSerializer, responses=ReportSerializer)
    def post(self, request: Request, report_id: UUID) -> Response:
        resolve_report(
            self.viewer, report_id, **validate_data(ReportResolutionSerializer, request.data)
        )
        return Response(ReportSerializer(get_reports().get(id=report_id)).data)
