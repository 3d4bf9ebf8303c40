import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("games", "0002_initial_games"),
        ("schools", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="RankSnapshot",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("computed_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("is_published", models.BooleanField(default=False)),
            ],
        ),
        migrations.CreateModel(
            name="PlayerProfile",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="player_profile",
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                ("display_name", models.CharField(max_length=40)),
                ("gamer_tag", models.CharField(max_length=24)),
                ("gamer_tag_key", models.TextField(null=True, unique=True)),
                ("grad_year", models.PositiveSmallIntegerField()),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("AL", "Alabama"),
                            ("AK", "Alaska"),
                            ("AZ", "Arizona"),
                            ("AR", "Arkansas"),
                            ("CA", "California"),
                            ("CO", "Colorado"),
                            ("CT", "Connecticut"),
                            ("DE", "Delaware"),
                            ("DC", "District of Columbia"),
                            ("FL", "Florida"),
                            ("GA", "Georgia"),
                            ("HI", "Hawaii"),
                            ("ID", "Idaho"),
                            ("IL", "Illinois"),
                            ("IN", "Indiana"),
                            ("IA", "Iowa"),
                            ("KS", "Kansas"),
                            ("KY", "Kentucky"),
                            ("LA", "Louisiana"),
                            ("ME", "Maine"),
                            ("MD", "Maryland"),
                            ("MA", "Massachusetts"),
                            ("MI", "Michigan"),
                            ("MN", "Minnesota"),
                            ("MS", "Mississippi"),
                            ("MO", "Missouri"),
                            ("MT", "Montana"),
                            ("NE", "Nebraska"),
                            ("NV", "Nevada"),
                            ("NH", "New Hampshire"),
                            ("NJ", "New Jersey"),
                            ("NM", "New Mexico"),
                            ("NY", "New York"),
                            ("NC", "North Carolina"),
                            ("ND", "North Dakota"),
                            ("OH", "Ohio"),
                            ("OK", "Oklahoma"),
                            ("OR", "Oregon"),
                            ("PA", "Pennsylvania"),
                            ("RI", "Rhode Island"),
                            ("SC", "South Carolina"),
                            ("SD", "South Dakota"),
                            ("TN", "Tennessee"),
                            ("TX", "Texas"),
                            ("UT", "Utah"),
                            ("VT", "Vermont"),
                            ("VA", "Virginia"),
                            ("WA", "Washington"),
                            ("WV", "West Virginia"),
                            ("WI", "Wisconsin"),
                            ("WY", "Wyoming"),
                            ("AS", "American Samoa"),
                            ("GU", "Guam"),
                            ("MP", "Northern Mariana Islands"),
                            ("PR", "Puerto Rico"),
                            ("VI", "U.S. Virgin Islands"),
                        ],
                        max_length=2,
                    ),
                ),
                ("gpa", models.DecimalField(decimal_places=2, max_digits=3, null=True)),
                ("gpa_verified", models.BooleanField(default=False)),
                ("bio", models.CharField(blank=True, max_length=500)),
                (
                    "visibility",
                    models.CharField(
                        choices=[("public", "Public"), ("recruiters", "Recruiters")],
                        default="recruiters",
                        max_length=16,
                    ),
                ),
                ("age_checked_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "changed_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
                ),
                ("name_words", models.TextField(default="")),
                ("is_active", models.BooleanField(default=True)),
                ("ready_clip_count", models.PositiveSmallIntegerField(default=0)),
                ("completed_match_count", models.PositiveIntegerField(default=0)),
                ("varsity_score", models.PositiveIntegerField(default=1000)),
                ("score_reached_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "committed_school",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="committed_players",
                        to="schools.school",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="GameEntry",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("rank_tier", models.PositiveSmallIntegerField()),
                ("rank_label", models.CharField(blank=True, max_length=40)),
                ("role", models.CharField(blank=True, max_length=40)),
                ("stats", models.JSONField(default=dict)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("player_varsity_score", models.PositiveIntegerField()),
                ("player_grad_year", models.PositiveSmallIntegerField()),
                ("player_state", models.CharField(max_length=2)),
                ("player_gpa", models.DecimalField(decimal_places=2, max_digits=3, null=True)),
                ("player_visibility", models.CharField(max_length=16)),
                ("player_is_active", models.BooleanField()),
                ("player_committed_school_id", models.UUIDField(null=True)),
                ("player_name_words", models.TextField()),
                (
                    "game",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="entries",
                        to="games.game",
                    ),
                ),
                (
                    "player",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="game_entries",
                        to="players.playerprofile",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="RankLookupShard",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("shard", models.PositiveSmallIntegerField()),
                ("rank_by_player_id", models.JSONField()),
                (
                    "snapshot",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="lookup_shards",
                        to="players.ranksnapshot",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="RankEntry",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("national_rank", models.PositiveIntegerField()),
                ("varsity_score", models.PositiveIntegerField()),
                ("grad_year", models.PositiveSmallIntegerField()),
                ("state", models.CharField(max_length=2)),
                (
                    "player",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="rank_entries",
                        to="players.playerprofile",
                    ),
                ),
                (
                    "snapshot",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="entries",
                        to="players.ranksnapshot",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SchoolFollow",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "player",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="school_follows",
                        to="players.playerprofile",
                    ),
                ),
                (
                    "school",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="follows",
                        to="schools.school",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ScoreEvent",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("delta", models.IntegerField()),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("profile_complete", "Profile Complete"),
                            ("match_win", "Match Win"),
                            ("match_loss", "Match Loss"),
                            ("tournament_win", "Tournament Win"),
                            ("runner_up", "Runner Up"),
                            ("semifinal", "Semifinal"),
                            ("correction", "Correction"),
                        ],
                        max_length=32,
                    ),
                ),
                ("description", models.CharField(blank=True, max_length=200)),
                ("source_match", models.UUIDField(db_index=True, null=True)),
                ("source_tournament", models.UUIDField(db_index=True, null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "player",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="score_events",
                        to="players.playerprofile",
                    ),
                ),
                (
                    "reversed_event",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="reversal",
                        to="players.scoreevent",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SearchTerm",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("term", models.CharField(max_length=40)),
                (
                    "player",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="search_terms",
                        to="players.playerprofile",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="playerprofile",
            index=models.Index(
                fields=[
                    "-varsity_score",
                    "user",
                    "grad_year",
                    "gpa",
                    "visibility",
                    "is_active",
                    "committed_school",
                    "name_words",
                    "state",
                ],
                name="player_by_score",
            ),
        ),
        migrations.AddIndex(
            model_name="playerprofile",
            index=models.Index(
                fields=[
                    "state",
                    "-varsity_score",
                    "user",
                    "grad_year",
                    "gpa",
                    "visibility",
                    "is_active",
                    "committed_school",
                    "name_words",
                ],
                name="player_by_state_and_score",
            ),
        ),
        migrations.AddIndex(
            model_name="playerprofile",
            index=models.Index(
                condition=models.Q(("committed_school__isnull", False)),
                fields=["committed_school"],
                name="player_by_committed_school",
            ),
        ),
        migrations.AddConstraint(
            model_name="playerprofile",
            constraint=models.CheckConstraint(
                condition=models.Q(("gpa__range", (0, 4))), name="player_gpa_range"
            ),
        ),
        migrations.AddIndex(
            model_name="gameentry",
            index=models.Index(
                fields=[
                    "game",
                    "-player_varsity_score",
                    "player",
                    "rank_tier",
                    "role",
                    "player_grad_year",
                    "player_gpa",
                    "player_visibility",
                    "player_is_active",
                    "player_committed_school_id",
                    "player_name_words",
                    "player_state",
                ],
                name="entry_by_score",
            ),
        ),
        migrations.AddIndex(
            model_name="gameentry",
            index=models.Index(
                fields=[
                    "game",
                    "player_state",
                    "-player_varsity_score",
                    "player",
                    "rank_tier",
                    "role",
                    "player_grad_year",
                    "player_gpa",
                    "player_visibility",
                    "player_is_active",
                    "player_committed_school_id",
                    "player_name_words",
                ],
                name="entry_by_state_and_score",
            ),
        ),
        migrations.AddConstraint(
            model_name="gameentry",
            constraint=models.UniqueConstraint(
                fields=("player", "game"), name="one_entry_per_game"
            ),
        ),
        migrations.AddConstraint(
            model_name="gameentry",
            constraint=models.CheckConstraint(
                condition=models.Q(("rank_tier__range", (1, 10))), name="entry_rank_tier_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="ranklookupshard",
            constraint=models.UniqueConstraint(
                fields=("snapshot", "shard"), name="one_lookup_per_shard"
            ),
        ),
        migrations.AddIndex(
            model_name="rankentry",
            index=models.Index(
                fields=["snapshot", "national_rank", "grad_year"], name="rank_in_order"
            ),
        ),
        migrations.AddIndex(
            model_name="rankentry",
            index=models.Index(
                fields=["snapshot", "state", "national_rank", "grad_year"], name="rank_by_state"
            ),
        ),
        migrations.AddConstraint(
            model_name="schoolfollow",
            constraint=models.UniqueConstraint(
                fields=("school", "player"), name="one_follow_per_school"
            ),
        ),
        migrations.AddIndex(
            model_name="scoreevent",
            index=models.Index(
                fields=["player", "-created_at", "id"], name="score_event_newest_first"
            ),
        ),
        migrations.AddConstraint(
            model_name="scoreevent",
            constraint=models.UniqueConstraint(
                condition=models.Q(("reason", "profile_complete")),
                fields=("player",),
                name="one_profile_bonus_per_player",
            ),
        ),
        migrations.AddIndex(
            model_name="searchterm",
            index=models.Index(fields=["term", "player"], name="search_term_by_prefix"),
        ),
        migrations.AddConstraint(
            model_name="searchterm",
            constraint=models.UniqueConstraint(
                fields=("player", "term"), name="unique_term_per_player"
            ),
        ),
    ]
