"""An SMTP server for development. It saves each mail as a text file and prints its links."""

import os
import re
import threading
from contextlib import suppress
from datetime import UTC, datetime
from email import message_from_bytes, policy
from itertools import count
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from app.core.settings import SERVER_DIRECTORY, get_settings

DEFAULT_MAIL_DIRECTORY = SERVER_DIRECTORY.parent / ".dev" / "mail"


class MailFileWriter:
    def __init__(self, output_directory: Path) -> None:
        self._output_directory = output_directory
        self._sequence = count(1)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        text = "\n".join(body.get_content().splitlines()) if body else ""
        file_name = f"{datetime.now(UTC):%Y%m%d-%H%M%S}-{next(self._sequence):03}.txt"
        self._output_directory.mkdir(parents=True, exist_ok=True)
        (self._output_directory / file_name).write_text(
            f"To: {message['To']}\nSubject: {message['Subject']}\n\n{text}\n", encoding="utf-8"
        )
        links = re.findall(r"https?://\S+", text)
        print(f"Mail to {message['To']}: {message['Subject']}", *links, sep="\n  ", flush=True)
        return "250 OK"


def main() -> None:
    output_directory = Path(os.environ.get("MAIL_DIRECTORY", DEFAULT_MAIL_DIRECTORY))
    controller = Controller(MailFileWriter(output_directory), "127.0.0.1", get_settings().smtp_port)
    controller.start()
    with suppress(KeyboardInterrupt):
        threading.Event().wait()
    controller.stop()


if __name__ == "__main__":
    main()
