from django.apps import apps

from accounts.models import User
from players.models import PlayerProfile
from privacy.inventory import USER_RELATIONS
from schools.models import RecruiterProfile


def test_every_relation_to_a_user_has_an_export_and_purge_rule():
    relations = {
        (model, field.name)
        for model in apps.get_models()
        for field in [*model._meta.fields, *model._meta.many_to_many]
        if field.related_model in (User, PlayerProfile, RecruiterProfile)
    }

    assert {(relation.model, relation.field_name) for relation in USER_RELATIONS} == relations
