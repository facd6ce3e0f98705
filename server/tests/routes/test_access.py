"""Calls every route with the ids of one student's and one school's records, as outsiders."""

import pytest

from app.account.export import collect_user_rows
from app.users.models import Role
from tests.classes.factories import create_classroom
from tests.routes.bodies import PRIVATE_TEXT, VALID_BODIES
from tests.routes.expectations import EXPECTED_ACCESS, Scope
from tests.routes.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.users.factories import create_moderator

ROLE_REFUSAL = (403, "forbidden")


def list_operation_ids(*scopes):
    return [name for name, access in EXPECTED_ACCESS.items() if access.scope in scopes]


def call_operation(caller, operation_id, records, **body_changes):
    method, path = OPERATIONS[operation_id]
    body = VALID_BODIES[operation_id] | body_changes if operation_id in VALID_BODIES else None
    return caller.request(method, path.format(**records.get_ids(operation_id)), json=body)


def read_outcome(response):
    return response.status_code, response.json()["code"] if response.is_error else None


def find_values(response, values):
    return [value for value in values if value in response.text]


@pytest.fixture
def other_classroom(school_records, session, sign_in):
    return create_classroom(session, sign_in)


@pytest.fixture
def outsiders(other_classroom, session, sign_in):
    """A student, a teacher and a moderator of another school."""
    return {
        Role.STUDENT: sign_in(other_classroom.add_student()),
        Role.TEACHER: other_classroom.teacher,
        Role.MODERATOR: sign_in(create_moderator(session, school_id=other_classroom.school.id)),
    }


def test_the_openapi_file_lists_every_route(app):
    def list_methods(document):
        return {path: set(definitions) for path, definitions in document["paths"].items()}

    assert list_methods(OPENAPI_DOCUMENT) == list_methods(app.openapi())


def test_every_route_has_an_expectation():
    assert set(OPERATIONS) == set(EXPECTED_ACCESS)


@pytest.mark.parametrize("operation_id", EXPECTED_ACCESS)
def test_a_route_admits_only_its_roles_and_shows_outsiders_nothing(
    school_records, client, outsiders, operation_id
):
    roles = EXPECTED_ACCESS[operation_id].roles
    hidden_values = school_records.private_values + school_records.school_values

    anonymous_response = call_operation(client, operation_id, school_records)
    responses = {
        role: call_operation(caller, operation_id, school_records)
        for role, caller in outsiders.items()
    }

    assert (anonymous_response.status_code == 401) == (roles is not None)
    admitted_roles = {role for role in Role if read_outcome(responses[role]) != ROLE_REFUSAL}
    assert admitted_roles == set(roles or Role)
    # The bodies of these routes contain PRIVATE_TEXT, which a response may repeat.
    if PRIVATE_TEXT in str(VALID_BODIES.get(operation_id)):
        hidden_values.remove(PRIVATE_TEXT)
    for response in (anonymous_response, *responses.values()):
        assert find_values(response, hidden_values) == []


def test_no_read_shows_a_classmate_anything_private(school_records, sign_in):
    classmate = sign_in(school_records.classmate)
    leaks = {
        operation_id: values
        for operation_id, operation in OPERATIONS.items()
        if operation.method == "GET"
        and (
            values := find_values(
                call_operation(classmate, operation_id, school_records),
                school_records.private_values,
            )
        )
    }

    assert leaks == {}


@pytest.mark.parametrize("operation_id", list_operation_ids(Scope.SCHOOL))
def test_a_schools_record_exists_only_for_that_school(
    school_records, other_classroom, outsiders, sign_in, operation_id
):
    (role,) = EXPECTED_ACCESS[operation_id].roles
    insider = sign_in(school_records.get_member(role))

    def call_as(caller, own_class_id):
        body_changes = {"classId": str(own_class_id)} if operation_id == "assignStudent" else {}
        return call_operation(caller, operation_id, school_records, **body_changes).status_code

    assert call_as(outsiders[role], other_classroom.school_class.id) == 404
    assert call_as(insider, school_records.ids["class_id"]) in (200, 201, 204, 409)


@pytest.mark.parametrize("operation_id", list_operation_ids(Scope.CALLER))
def test_a_classmate_cannot_change_a_students_record(
    school_records, session, sign_in, operation_id
):
    expected_rows = collect_user_rows(session, school_records.owner)

    response = call_operation(sign_in(school_records.classmate), operation_id, school_records)

    assert response.status_code in (200, 204, 404, 409)
    assert collect_user_rows(session, school_records.owner) == expected_rows
