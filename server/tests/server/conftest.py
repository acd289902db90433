import socket

import pytest


@pytest.fixture
def closed_port():
    """A loopback port that this test owns and on which nothing listens."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved.getsockname()[1]
