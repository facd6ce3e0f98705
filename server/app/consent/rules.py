from datetime import timedelta

CONSENT_LINK_LIFETIME = timedelta(days=7)
UNCONSENTED_ACCOUNT_LIFETIME = timedelta(days=14)
GMAIL_DOMAINS = ("gmail.com", "googlemail.com")


def is_same_mailbox(first_email: str, second_email: str) -> bool:
    """Compare two lower-case addresses, ignoring `+tags` and the dots that Gmail ignores."""
    return _identify_mailbox(first_email) == _identify_mailbox(second_email)


def _identify_mailbox(email: str) -> tuple[str, str]:
    local_part, _, domain = email.rpartition("@")
    local_part = local_part.partition("+")[0]
    if domain in GMAIL_DOMAINS:
        return local_part.replace(".", ""), GMAIL_DOMAINS[0]
    return local_part, domain
