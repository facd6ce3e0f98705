"""HTML pages that mailed links open. They contain no scripts."""

from typing import Literal

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

GuidePose = Literal["hello", "cheer", "rest"]

PAGE_HEADERS = {
    # The URL of a page contains a secret token.
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'",
}

_templates = Environment(
    loader=PackageLoader("app", ""), autoescape=True, undefined=StrictUndefined
)


def render_page(
    template_path: str,
    title: str,
    *,
    pose: GuidePose = "hello",
    status_code: int = 200,
    **context: object,
) -> HTMLResponse:
    """Render a template that extends `pages/templates/base.html`. Paths are relative to app/."""
    html = _templates.get_template(template_path).render(title=title, pose=pose, **context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_message(
    title: str, *paragraphs: str, pose: GuidePose = "hello", status_code: int = 200
) -> HTMLResponse:
    return render_page(
        "pages/templates/message.html",
        title,
        pose=pose,
        status_code=status_code,
        paragraphs=paragraphs,
    )


def render_expired_link(advice: str) -> HTMLResponse:
    return render_message(
        "This link no longer works",
        "It has been used, has expired or was replaced by a newer one.",
        advice,
        pose="rest",
        status_code=410,
    )
