"""An SMTP server that keeps its mail in memory, so that it does not depend on Redis."""

import asyncio
from collections.abc import Callable

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.mail.store import ReceivedMail, parse_mail
from dev.production.processes import HOST, find_free_port, wait_until


class Mailbox:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[ReceivedMail] = []
        self.delay_s = 0.0
        self.server: asyncio.Server | None = None

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        await asyncio.sleep(self.delay_s)
        content = envelope.original_content or b""
        self.messages += [parse_mail(recipient, content) for recipient in envelope.rcpt_tos]
        return "250 OK"

    async def start(self) -> None:
        self.server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), HOST, self.port
        )

    def stop(self) -> None:
        if self.server is not None:
            self.server.close()

    async def wait_for_mail(
        self, recipient: str, is_match: Callable[[ReceivedMail], object]
    ) -> ReceivedMail:
        async def find_mail() -> ReceivedMail | None:
            mails = (mail for mail in self.messages if mail.recipient == recipient)
            return next(filter(is_match, mails), None)

        return await wait_until(f"an email to {recipient}", find_mail)

    async def wait_for_code(self, recipient: str) -> str | None:
        return (await self.wait_for_mail(recipient, lambda mail: mail.code)).code
