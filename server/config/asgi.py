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
# At the default of 700, one broadcast or large reply triggers many collections. Their survivors
# soon force a full one, which scans every open socket.
gc.set_threshold(50_000)
