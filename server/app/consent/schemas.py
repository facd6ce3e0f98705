from app.core.schemas import RequestModel
from app.users.credentials import EmailAddress


class ConsentRequest(RequestModel):
    """Without `parentEmail`, the mail goes to the stored address again."""

    parent_email: EmailAddress | None = None
