import os
import secrets
import subprocess
import sys

from django.conf import settings

ENVIRONMENT = {
    "PATH": os.environ["PATH"],
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "ALLOWED_HOSTS": "api.firstpick.example",
    "PUBLIC_URL": "https://api.firstpick.example",
    "SUPPORT_EMAIL": "support@firstpick.example",
    "REDIS_URL": "unix:///nonexistent/redis.sock",
    "EMAIL_URL": "memorymail://",
    "DATABASE_URL": "sqlite://:memory:",
}


def run_deploy_check(**variables):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env=ENVIRONMENT | variables,
        capture_output=True,
        text=True,
    )


def test_deploy_check_is_clean():
    result = run_deploy_check(SECRET_KEY=secrets.token_hex(32))

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


def test_server_refuses_to_start_without_a_secret_key():
    result = run_deploy_check()

    assert result.returncode == 1
    assert "Set the SECRET_KEY environment variable" in result.stderr
