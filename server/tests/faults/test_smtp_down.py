from app.core.settings import Settings
from app.integrations.mail import SmtpMailSender
from app.mail.delivery import deliver_due_mail
from tests.faults.servers import list_recipients, run_smtp
from tests.support.processes import HOST, find_free_port
from tests.users.factories import BIRTH_DATE_AGE_12, PASSWORD


def test_consent_mail_is_sent_once_after_a_day_without_smtp(client, clock, tmp_path):
    port = find_free_port()
    sender = SmtpMailSender(Settings(smtp_host=HOST, smtp_port=port))
    body = {
        "birthDate": str(BIRTH_DATE_AGE_12),
        "email": "child@example.com",
        "parentEmail": "parent@example.com",
        "password": PASSWORD,
    }
    client.post("/auth/signup", json=body).raise_for_status()

    def run_sweeps(hour_count):
        for _ in range(2 * hour_count):
            deliver_due_mail(sender, clock.now())
            clock.advance(minutes=30)

    run_sweeps(hour_count=24)
    with run_smtp(port, tmp_path):
        run_sweeps(hour_count=2)

    assert list_recipients(tmp_path) == ["parent@example.com"]
