import asyncio

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.mail.store import MailStore, parse_mail


class MailHandler:
    def __init__(self, store: MailStore) -> None:
        self.store = store

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """aiosmtpd finds this hook by its name."""
        for recipient in envelope.rcpt_tos:
            mail = parse_mail(recipient, envelope.original_content or b"")
            await self.store.add_mail(mail)
            print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)
        return "250 OK"


async def start_smtp_server(store: MailStore, port: int) -> asyncio.Server:
    """Accept mail on loopback, print one line for each message and keep it in `store`."""
    handler = MailHandler(store)
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )
