from datetime import date
from pathlib import Path
from typing import Any

from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.courses.importing.provider_lookup import PROVIDER_COLUMN, ProviderLookup
from app.courses.importing.sheets import Cells, parse_sheet
from app.open_days.models import OpenDay

DEFAULT_TITLE = "Open day"
COLUMNS = {
    **PROVIDER_COLUMN,
    "date": ("day", "open day"),
    "start_time": ("start", "starts", "from"),
    "end_time": ("end", "ends", "to", "finish"),
    "title": ("event", "name"),
    "url": ("link", "booking link", "website"),
}


def import_open_days(session: Session, path: Path) -> int:
    """Replace the open days of each provider in the file, and return how many it lists."""
    providers = ProviderLookup(session)

    def parse_row(cells: Cells) -> dict[tuple[str, date], dict[str, Any]]:
        start_time, end_time = cells.find_time("start_time"), cells.find_time("end_time")
        if end_time is not None and (start_time is None or end_time <= start_time):
            raise cells.build_error("end_time", "a time after start_time")
        values = {
            "title": cells.find_text("title") or DEFAULT_TITLE,
            "start_time": start_time,
            "end_time": end_time,
            "url": cells.find_url("url"),
        }
        return {(providers.get_ukprn(cells), cells.get_date("date")): values}

    rows = parse_sheet(path, COLUMNS, ("provider", "date"), parse_row)
    session.execute(delete(OpenDay).where(OpenDay.provider_ukprn.in_({ukprn for ukprn, _ in rows})))
    session.add_all(
        OpenDay(provider_ukprn=ukprn, day=day, **values) for (ukprn, day), values in rows.items()
    )
    return len(rows)
