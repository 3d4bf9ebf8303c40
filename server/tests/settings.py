"""Settings for pytest, mypy and schema generation. DATABASE_URL selects PostgreSQL."""

import os
import tempfile

os.environ.update(
    SECRET_KEY="test-only-secret-key-with-at-least-thirty-two-bytes",
    ALLOWED_HOSTS="testserver",
    PUBLIC_URL="https://firstpick.example",
    SUPPORT_EMAIL="support@firstpick.example",
    REDIS_URL="unix:///nonexistent/redis.sock",
    EMAIL_URL="memorymail://",
    REQUIRE_HTTPS="false",
)
os.environ.setdefault("DATABASE_URL", "sqlite://:memory:")

from config.settings import *  # noqa: F403
from config.settings import DATABASES

if DATABASES["default"]["ENGINE"] == "django.db.backends.sqlite3":
    # Race tests need a file: threads lock an in-memory database differently.
    database_path = os.path.join(tempfile.gettempdir(), f"firstpick-test-{os.getpid()}.sqlite3")
    DATABASES["default"]["TEST"] = {"NAME": database_path}
    DATABASES["default"]["OPTIONS"]["init_command"] += "; PRAGMA synchronous=OFF"

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
RATE_LIMIT_STORAGE_URL = "memory://"
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
