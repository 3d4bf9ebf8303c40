import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)

# These modules import models, which need django.setup.
from config.handler import ThreadPoolHandler  # noqa: E402
from config.routing import build_application  # noqa: E402

application = build_application(ThreadPoolHandler())
