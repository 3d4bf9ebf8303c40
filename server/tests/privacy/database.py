from django.apps import apps


def dump_database():
    """Return every row of every table as lower-case text."""
    models = apps.get_models(include_auto_created=True)
    return str([list(model._base_manager.values_list()) for model in models]).lower()
