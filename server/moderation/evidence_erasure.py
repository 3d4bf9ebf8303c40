"""Erases what reports copied about a deleted user. A reported conversation is kept as it was."""

from dataclasses import asdict

from django.db.models import QuerySet

from accounts.models import DELETED_USER_NAME
from audit.models import AuditLogEntry
from moderation.evidence import Evidence
from moderation.models import Report, TargetType
from tournaments.models import Match, Registration


def erase_author_evidence(reports: QuerySet[Report]) -> None:
    """Erase the profile or the clip that each of reports copied from its reported_user."""
    reports.update(resolution_note="")
    content_reports = reports.exclude(target_type=TargetType.MESSAGE)
    content_reports.update(evidence=asdict(Evidence(DELETED_USER_NAME)))


def erase_match_evidence(registrations: QuerySet[Registration]) -> None:
    """Erase the gamer tag of each registration's player from the reports about their matches."""
    for registration in registrations:
        # A correction can have taken the player out of a match since it was reported.
        match_ids = Match.objects.filter(tournament_id=registration.tournament_id).values("id")
        for report in Report.objects.filter(target_id__in=match_ids):
            if str(registration.player_id) in report.evidence["player_ids"]:
                report.evidence["title"] = "Match of a deleted user"
                report.resolution_note = ""
                report.save(update_fields=["evidence", "resolution_note"])
                AuditLogEntry.objects.filter(target_id=report.id).update(note="")
