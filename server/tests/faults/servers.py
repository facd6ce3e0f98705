"""Private MySQL, Redis and SMTP servers, so that no fault reaches a shared one."""

import getpass
import os
import shutil
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from aiosmtpd.controller import Controller

from dev.mail_sink import MailFileWriter
from tests.support.processes import HOST, ServerProcess, wait_for_port


def find_program(*names: str) -> Path:
    search_path = os.pathsep.join([os.environ["PATH"], "/usr/sbin"])
    for name in names:
        if path := shutil.which(name, path=search_path):
            return Path(path)
    raise FileNotFoundError(f"The fault tests need {' or '.join(names)} on PATH")


@contextmanager
def run_mysql(port: int, directory: Path) -> Iterator[ServerProcess]:
    """Yield an empty MySQL or MariaDB server with the default durability settings."""
    program = find_program("mysqld", "mariadbd").resolve()
    options = ["--no-defaults", f"--user={getpass.getuser()}", f"--datadir={directory}"]
    if "MariaDB" in subprocess.check_output([program, "--version"], text=True):
        installer = find_program("mariadb-install-db")
        subprocess.run(
            [installer, *options, "--auth-root-authentication-method=normal"], check=True
        )
    else:
        subprocess.run([program, *options, "--initialize-insecure"], check=True)
        options.append("--mysqlx=OFF")
    # The socket's path is relative to the data directory, because it has at most 107 bytes.
    network_options = [f"--bind-address={HOST}", f"--port={port}", "--socket=mysql.sock"]
    with ServerProcess([program, *options, *network_options]) as server:
        wait_for_port(port)
        yield server


@contextmanager
def run_redis(port: int, directory: Path) -> Iterator[ServerProcess]:
    options = ["--bind", HOST, "--port", str(port), "--save", "", "--dir", str(directory)]
    with ServerProcess([find_program("redis-server"), *options]) as server:
        wait_for_port(port)
        yield server


def run_worker(environment: dict[str, str]) -> ServerProcess:
    command = [sys.executable, "-m", "celery", "--app", "app.worker", "worker", "--pool", "threads"]
    return ServerProcess(
        [*command, "--beat", "--scheduler", "celery.beat:Scheduler"], env=environment
    )


@contextmanager
def run_smtp(port: int, mail_directory: Path) -> Iterator[None]:
    controller = Controller(MailFileWriter(mail_directory), HOST, port)
    controller.start()
    try:
        yield
    finally:
        controller.stop()


def list_recipients(mail_directory: Path) -> list[str]:
    """Return the address of each mail that `run_smtp` received, oldest first."""
    paths = sorted(mail_directory.glob("*.txt"))
    first_lines = (path.read_text(encoding="utf-8").partition("\n")[0] for path in paths)
    return [line.removeprefix("To: ") for line in first_lines if line]
