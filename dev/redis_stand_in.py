"""An in-memory Redis on loopback, for development without redis-server."""

import argparse

from fakeredis import TcpFakeServer


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    TcpFakeServer(("127.0.0.1", parser.parse_args().port)).serve_forever()


if __name__ == "__main__":
    main()
