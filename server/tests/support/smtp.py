import asyncio
from email import message_from_bytes, policy
from threading import Event

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class SmtpSink:
    """A local SMTP server that records messages. aiosmtpd dictates the handlers' names."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.messages = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.should_hang_once = False
        self.is_hanging = Event()
        self._controller = None

    def start_server(self, **options):
        self._controller = Controller(
            self, hostname="127.0.0.1", port=self.port, ready_timeout=30, **options
        )
        self._controller.start()

    def stop_server(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.should_hang_once and not self.is_hanging.is_set():
            self.is_hanging.set()
            await asyncio.Event().wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply
