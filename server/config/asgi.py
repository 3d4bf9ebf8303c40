import gc
import os
from importlib import import_module

import django
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)

# These modules import models, which need django.setup.
from config.handler import ThreadPoolHandler  # noqa: E402
from config.routing import build_application  # noqa: E402

application = build_application(ThreadPoolHandler())

# A full garbage collection would otherwise pause a request to scan every imported module.
import_module(settings.ROOT_URLCONF)
gc.freeze()
# A full collection also scans every open socket. Run it a tenth as often as the default (10).
gc.set_threshold(700, 10, 100)
