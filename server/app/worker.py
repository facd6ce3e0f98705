"""Entry point of the Celery worker and scheduler: `celery --app app.worker worker --beat`."""

from app.core.discovery import import_domain_modules
from app.core.jobs import celery_app

import_domain_modules("tasks")

app = celery_app
