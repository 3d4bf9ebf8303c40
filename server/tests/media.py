import httpx
from asgiref.sync import async_to_sync
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from config.asgi import application

CONTENT = b"0123456789"


@async_to_sync
async def fetch_url(url, method="GET", **options):
    """Request url from the ASGI application, without a session."""
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        return await client.request(method, url, **options)


def store_file(file_name):
    return default_storage.save(file_name, ContentFile(CONTENT))
