import pytest

from tests.client import create_client
from tests.factories.players import PlayerFactory
from tests.factories.schools import RecruiterFactory

pytestmark = pytest.mark.django_db


def test_repeated_list_parameter_keeps_every_value():
    for grad_year in (2027, 2028, 2029):
        PlayerFactory(grad_year=grad_year)

    response = create_client(RecruiterFactory()).get("/players?grad_year=2027&grad_year=2028")

    assert {row["grad_year"] for row in response.json()["results"]} == {2027, 2028}


@pytest.mark.parametrize("name", ["state", "q", "min_gpa", "game_id", "interested", "cursor"])
def test_repeated_scalar_parameter_is_refused(name):
    response = create_client(RecruiterFactory()).get(f"/players?{name}=1&{name}=2")

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])
