"""A page with the form fields `password` and `confirmation`, which posts to its own URL."""

from fastapi.responses import HTMLResponse

from app.pages.rendering import render_page
from app.users.credentials import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH


def render_password_form(title: str, error: str | None = None) -> HTMLResponse:
    return render_page(
        "pages/templates/password_form.html",
        title,
        status_code=422 if error else 200,
        error=error,
        min_length=MIN_PASSWORD_LENGTH,
    )


def check_password_form(password: str, confirmation: str) -> str | None:
    """Return the message to show, or None when the form is valid."""
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return f"Use between {MIN_PASSWORD_LENGTH} and {MAX_PASSWORD_LENGTH} characters."
    if password != confirmation:
        return "Those passwords don't match. Type them again."
    return None
