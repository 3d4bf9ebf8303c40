from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsPlayer
from core.pagination import PageQuerySerializer, build_page_serializer, paginate
from core.validation import validate_data, validate_query
from recruiting import interest
from recruiting.school_serializers import (
    CommitmentSerializer,
    ProfileViewSerializer,
    ScoutingActivitySerializer,
)
from schools.permissions import IsVerifiedRecruiter


class SchoolFollowView(SignedInView):
    permission = IsPlayer

    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, school_id: UUID) -> Response:
        interest.follow_school(self.viewer, school_id)
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, school_id: UUID) -> Response:
        interest.unfollow_school(self.viewer, school_id)
        return Response(status=204)


class CommitmentView(SignedInView):
    permission = IsPlayer

    @extend_schema(request=CommitmentSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        interest.commit_to_school(self.viewer, **validate_data(CommitmentSerializer, request.data))
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        interest.withdraw_commitment(self.viewer)
        return Response(status=204)


class RecordProfileViewView(SignedInView):
    permission = IsVerifiedRecruiter

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, player_id: UUID) -> Response:
        interest.record_profile_view(self.viewer, player_id)
        return Response(status=204)


class ProfileViewListView(SignedInView):
    permission = IsPlayer

    @extend_schema(
        parameters=[PageQuerySerializer], responses=build_page_serializer(ProfileViewSerializer)
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        views = interest.get_profile_views(self.viewer)
        page = paginate(views, interest.PROFILE_VIEW_ORDERING, query)
        schools = interest.summarize_schools_with_fit(self.viewer, page.rows)
        results = [
            {"id": row.id, "school": schools[row.school_id], "viewed_at": row.viewed_at}
            for row in page.rows
        ]
        return Response({"results": results, "next": page.next_cursor})


class ScoutingActivityListView(SignedInView):
    permission = IsPlayer

    @extend_schema(
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(ScoutingActivitySerializer),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        scouting_schools = interest.get_scouting_schools(self.viewer)
        page = paginate(scouting_schools, interest.SCOUTING_ORDERING, query)
        schools = interest.summarize_schools_with_fit(self.viewer, page.rows)
        results = [
            {
                "id": row.id,
                "school": schools[row.school_id],
                "tournament_id": row.tournament_id,
                "tournament_name": row.tournament.name,
            }
            for row in page.rows
        ]
        return Response({"results": results, "next": page.next_cursor})
