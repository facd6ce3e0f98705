"""Runs the benchmarks' journey, which calls every route, and counts SQL statements."""

from collections import Counter

import pytest
from fastapi.testclient import TestClient

from benchmarks.journey.client import Request
from benchmarks.journey.runner import list_uncovered_routes, run_journey
from benchmarks.journey.scenario import LARGE, SMALL, AccountSize, create_scenario
from tests.support.clock import FakeClock
from tests.support.sql import record_statements

# A full page needs a count, and a write can earn a badge. A statement for each row would add 8.
MAX_EXTRA_STATEMENT_COUNT = 2

pytestmark = pytest.mark.usefixtures("courses")


def count_statements_by_route(
    client: TestClient, clock: FakeClock, size: AccountSize
) -> Counter[str]:
    """Return the highest statement count of each route."""
    counts: Counter[str] = Counter()

    def send_request(request: Request) -> tuple[int, bytes]:
        response = client.request(
            request.method, request.url, headers=request.headers, content=request.body
        )
        return response.status_code, response.content

    def count_request(request: Request) -> tuple[int, bytes]:
        with record_statements() as statements:
            response = send_request(request)
        counts[request.route] = max(counts[request.route], len(statements))
        return response

    run_journey(create_scenario(send_request, clock, size), size, count_request)
    return counts


def test_the_journey_calls_every_route(client: TestClient, clock: FakeClock) -> None:
    assert list_uncovered_routes(count_statements_by_route(client, clock, SMALL)) == []


def test_statement_counts_do_not_grow_with_rows(client: TestClient, clock: FakeClock) -> None:
    small_counts = count_statements_by_route(client, clock, SMALL)
    large_counts = count_statements_by_route(client, clock, LARGE)

    extra_counts = large_counts - small_counts
    assert {
        route: count for route, count in extra_counts.items() if count > MAX_EXTRA_STATEMENT_COUNT
    } == {}
