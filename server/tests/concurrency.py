from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(functions):
    """Call functions at the same moment, each on its own connection, and return their results.

    The test needs `pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))
