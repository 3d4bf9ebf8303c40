"""Production settings. Every value that differs between deployments comes from the environment."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

from core.layer_connections import count_connection

# Allows subscripted Django and DRF classes, such as Serializer[User], at run time.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parent.parent
env = environ.Env()

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")
REDIS_URL = env.str("REDIS_URL")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "audit",
    "notifications",
    "games",
    "schools",
    "players",
    "scores",
    "clips",
    "tournaments",
    "recruiting",
    "messaging",
    "moderation",
    "privacy",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "DIRS": [BASE_DIR / "templates"],
        "APP_DIRS": True,
    }
]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

# Transport security

REQUIRE_HTTPS = env.bool("REQUIRE_HTTPS", default=True)
SECURE_SSL_REDIRECT = REQUIRE_HTTPS
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = REQUIRE_HTTPS
CORS_ALLOWED_ORIGIN_REGEX = env.str("CORS_ALLOWED_ORIGIN_REGEX", default=None)

# Storage

DATABASES = {"default": env.db("DATABASE_URL", default=f"sqlite:///{BASE_DIR / 'db.sqlite3'}")}
if DATABASES["default"]["ENGINE"] == "django.db.backends.sqlite3":
    DATABASES["default"]["CONN_MAX_AGE"] = None
    # SQLite ignores select_for_update. IMMEDIATE takes the write lock when a transaction begins.
    DATABASES["default"]["OPTIONS"] = {
        "transaction_mode": "IMMEDIATE",
        "timeout": 20,
        "init_command": "PRAGMA journal_mode=WAL; PRAGMA secure_delete=ON",
    }
else:
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        # Seconds to wait for a free connection. The app abandons a request after 15.
        "timeout": 10,
    }
    # Replaces the pooled connections that a restart of PostgreSQL has broken.
    DATABASES["default"]["CONN_HEALTH_CHECKS"] = True

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
# boto3 reads the credentials, region and endpoint from its own AWS_* variables.
AWS_S3_SIGNATURE_VERSION = "s3v4"
# By default an opened file is downloaded into memory, whatever its size.
AWS_S3_MAX_MEMORY_SIZE = 8 * 1024 * 1024
# A presigned URL cannot be withdrawn, so it lasts little longer than the longest clip.
AWS_QUERYSTRING_EXPIRE = 5 * 60
if "MEDIA_BUCKET" in env:
    AWS_STORAGE_BUCKET_NAME = env.str("MEDIA_BUCKET")
    STORAGES = {"default": {"BACKEND": "storages.backends.s3.S3Storage"}}

# Sign in with Apple

APPLE_BUNDLE_IDS = env.list("APPLE_BUNDLE_IDS", default=["app.firstpick.mobile"])
APPLE_AUTH_URL = env.str("APPLE_AUTH_URL", default="https://appleid.apple.com/auth")
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
APPLE_KEY_ID = env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY = env.str("APPLE_PRIVATE_KEY", default="", multiline=True)

# Mail

globals().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"FirstPick <{SUPPORT_EMAIL}>")

# Redis: the channel layer, rate limit counters and the Celery broker

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "redis_connect_func": count_connection}]},
    }
}
RATE_LIMIT_STORAGE_URL = REDIS_URL
CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Without these, a request that enqueues a task waits for Redis. The worker still reconnects.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_timeout": 3,
    "socket_connect_timeout": 3,
    "max_retries": 0,
}
# These tasks scan whole tables and can take minutes. The batch worker runs them one at a time, so
# they never delay a task of the default queue, and only one competes for SQLite's write lock.
CELERY_TASK_ROUTES = {
    task_name: {"queue": "batch"}
    for task_name in [
        "accounts.tasks.delete_expired_sign_ins",
        "clips.tasks.delete_orphan_files",
        "notifications.tasks.delete_old_notifications",
        "privacy.tasks.purge_deleted_users",
        "recruiting.tasks.refresh_saved_filters",
        "recruiting.tasks.send_saved_filter_notices",
        "scores.tasks.recompute_national_ranks",
    ]
}
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "recompute-national-ranks": {
        "task": "scores.tasks.recompute_national_ranks",
        "schedule": crontab(minute=0),
    },
    "send-unread-message-emails": {
        "task": "messaging.tasks.send_unread_message_emails",
        "schedule": crontab(),
    },
    "refresh-saved-filters": {
        "task": "recruiting.tasks.refresh_saved_filters",
        "schedule": crontab(minute="12,52"),
        # A later run covers the same changes, so a busy batch worker skips this one.
        "options": {"expires": 20 * 60},
    },
    "send-saved-filter-notices": {
        "task": "recruiting.tasks.send_saved_filter_notices",
        "schedule": crontab(minute=32),
    },
    "delete-expired-sign-ins": {
        "task": "accounts.tasks.delete_expired_sign_ins",
        "schedule": crontab(hour=8, minute=10),
    },
    "revoke-apple-grants": {
        "task": "accounts.tasks.revoke_apple_grants",
        "schedule": crontab(minute=5),
    },
    "advance-tournaments": {"task": "tournaments.tasks.advance_tournaments", "schedule": crontab()},
    "resume-stalled-clips": {"task": "clips.tasks.resume_stalled_clips", "schedule": crontab()},
    "delete-orphan-clip-files": {
        "task": "clips.tasks.delete_orphan_files",
        "schedule": crontab(hour=8, minute=40),
    },
    "purge-deleted-users": {
        "task": "privacy.tasks.purge_deleted_users",
        "schedule": crontab(hour=8, minute=30),
    },
    "delete-old-notifications": {
        "task": "notifications.tasks.delete_old_notifications",
        "schedule": crontab(hour=8, minute=20),
    },
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["accounts.permissions.IsOnboarded"],
    "DEFAULT_THROTTLE_CLASSES": ["accounts.throttling.UserRequestThrottle"],
    "DEFAULT_RENDERER_CLASSES": ["core.encoding.OrjsonRenderer"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "core.schema.RefusalAutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "FirstPick API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline: many resources have a "status" or "state" with different choices.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_format.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django.request": {"level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        # This log holds query strings: search text and the signatures of media URLs.
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
