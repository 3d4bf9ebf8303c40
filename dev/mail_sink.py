"""An SMTP server on loopback that delivers nothing and serves what it received over HTTP.

GET /messages?to=ADDRESS     whole messages, oldest first; loopback clients only
GET /latest-code?to=ADDRESS  {to, code} of the newest sign-in email, or null

`to` is optional on both routes. The same HTTP port serves the routes of apple_issuer.py.
"""

import argparse
import re
from collections import deque
from dataclasses import asdict, dataclass
from email import message_from_bytes, policy

import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.requests import Request
from starlette.responses import JSONResponse
from starlette.routing import Route

from apple_issuer import APPLE_ROUTES

LOOPBACK_ADDRESS = "127.0.0.1"
MAX_MESSAGE_COUNT = 5000
SMTP_START_TIMEOUT_S = 60
CODE_PATTERN = re.compile(r"sign-in code is (\d{6})")


@dataclass(frozen=True)
class ReceivedMessage:
    to: str
    subject: str
    text: str
    headers: dict[str, str]
    code: str | None


class Mailbox:
    def __init__(self) -> None:
        self.messages: deque[ReceivedMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = email.get_body(preferencelist=("plain",))
        text = body.get_content() if body else ""
        subject = str(email["Subject"])
        code_match = CODE_PATTERN.search(text)
        code = code_match.group(1) if code_match else None
        headers = {name: str(value) for name, value in email.items()}
        for recipient in envelope.rcpt_tos:
            self.messages.append(ReceivedMessage(recipient.lower(), subject, text, headers, code))
            print(f"[mail] To {recipient}: {f'sign-in code {code}' if code else subject}")
        return "250 OK"

    def find_messages(self, request: Request) -> list[ReceivedMessage]:
        recipient = request.query_params.get("to", "").lower()
        return [message for message in self.messages.copy() if recipient in ("", message.to)]

    async def list_messages(self, request: Request) -> JSONResponse:
        if request.client is None or request.client.host != LOOPBACK_ADDRESS:
            return JSONResponse({"message": "/messages is served on loopback only"}, 403)
        return JSONResponse([asdict(message) for message in self.find_messages(request)])

    async def get_latest_code(self, request: Request) -> JSONResponse:
        for message in reversed(self.find_messages(request)):
            if message.code:
                return JSONResponse({"to": message.to, "code": message.code})
        return JSONResponse(None)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--smtp-port", type=int, required=True)
    parser.add_argument("--http-host", default=LOOPBACK_ADDRESS)
    parser.add_argument("--http-port", type=int, required=True)
    parser.add_argument("--allowed-origin", action="append", default=[])
    options = parser.parse_args()

    mailbox = Mailbox()
    Controller(
        mailbox,
        hostname=LOOPBACK_ADDRESS,
        port=options.smtp_port,
        server_hostname="localhost",
        ready_timeout=SMTP_START_TIMEOUT_S,
    ).start()
    application = Starlette(
        routes=[
            Route("/messages", mailbox.list_messages),
            Route("/latest-code", mailbox.get_latest_code),
            *APPLE_ROUTES,
        ],
        middleware=[Middleware(CORSMiddleware, allow_origins=options.allowed_origin)],
    )
    uvicorn.run(
        application, host=options.http_host, port=options.http_port, log_level="warning", workers=1
    )


if __name__ == "__main__":
    main()
