"""Load the demo world into a database that has no users."""

import django

if __name__ == "__main__":
    django.setup()

    # The demo modules import models, which need django.setup().
    from demo import load_demo_world

    load_demo_world()
