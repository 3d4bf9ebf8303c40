from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.base_views import SignedInView
from accounts.permissions import IsRecruiter
from core.pagination import PageQuerySerializer, build_page_serializer, paginate
from core.validation import validate_data, validate_query
from recruiting import saved_filters
from recruiting.access import attach_player_cards
from recruiting.match_tracking import MAX_READ_BACKLOG, refresh_new_matches
from recruiting.serializers import (
    NewMatchQuerySerializer,
    NewMatchSerializer,
    NewSavedFilterSerializer,
    SavedFilterChangesSerializer,
    SavedFilterSerializer,
    SeenMatchesSerializer,
)


class SavedFilterListView(SignedInView):
    permission = IsRecruiter

    @extend_schema(
        parameters=[PageQuerySerializer], responses=build_page_serializer(SavedFilterSerializer)
    )
    def get(self, request: Request) -> Response:
        query = validate_query(PageQuerySerializer, request)
        refresh_new_matches(self.viewer, max_backlog=MAX_READ_BACKLOG)
        rows = saved_filters.get_saved_filters(self.viewer)
        page = paginate(rows, saved_filters.SAVED_FILTER_ORDERING, query)
        return Response(page.serialize(SavedFilterSerializer))

    @extend_schema(request=NewSavedFilterSerializer, responses={201: SavedFilterSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_data(NewSavedFilterSerializer, request.data)
        saved_filter = saved_filters.create_saved_filter(self.viewer, **fields)
        return Response(SavedFilterSerializer(saved_filter).data, status=201)


class SavedFilterDetailView(SignedInView):
    permission = IsRecruiter

    @extend_schema(request=SavedFilterChangesSerializer, responses=SavedFilterSerializer)
    def patch(self, request: Request, saved_filter_id: UUID) -> Response:
        changes = validate_data(SavedFilterChangesSerializer, request.data, partial=True)
        saved_filter = saved_filters.update_saved_filter(self.viewer, saved_filter_id, changes)
        return Response(SavedFilterSerializer(saved_filter).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, saved_filter_id: UUID) -> Response:
        saved_filters.delete_saved_filter(self.viewer, saved_filter_id)
        return Response(status=204)


class NewMatchListView(SignedInView):
    permission = IsRecruiter

    @extend_schema(
        parameters=[NewMatchQuerySerializer], responses=build_page_serializer(NewMatchSerializer)
    )
    def get(self, request: Request) -> Response:
        query = validate_query(NewMatchQuerySerializer, request)
        refresh_new_matches(self.viewer, max_backlog=MAX_READ_BACKLOG)
        matches = saved_filters.get_new_matches(self.viewer, query.get("saved_filter_id"))
        page = paginate(matches, saved_filters.NEW_MATCH_ORDERING, query)
        rows = saved_filters.add_filter_names(self.viewer, page.rows)
        results = attach_player_cards(self.viewer, rows)
        return Response({"results": results, "next": page.next_cursor})


class SeenMatchesView(SignedInView):
    permission = IsRecruiter

    @extend_schema(request=SeenMatchesSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        saved_filters.mark_matches_seen(
            self.viewer, **validate_data(SeenMatchesSerializer, request.data)
        )
        return Response(status=204)
