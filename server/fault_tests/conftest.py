import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.production import find_free_ports
from fault_tests.servers import ApiServer, PostgresServer
from pinfolk.database import create_database_engine
from pinfolk.migrations.runner import upgrade_database
from pinfolk.settings import DatabaseSettings


@pytest.fixture
def ports():
    return dict(zip(["postgres", "redis", "api"], find_free_ports(3), strict=True))


@pytest.fixture
def postgres(ports):
    # Only its owner can enter `tmp_path`, and PostgreSQL may run as another user.
    with TemporaryDirectory() as directory:
        server = PostgresServer(Path(directory), ports["postgres"])
        server.start_process()
        try:
            engine = create_database_engine(DatabaseSettings(database_url=server.url))
            upgrade_database(engine)
            engine.dispose()
            yield server
        finally:
            server.stop_process("immediate")


@pytest.fixture
def redis_url(ports, tmp_path):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(ports["redis"]), "--save", ""]
    with subprocess.Popen(command, cwd=tmp_path) as process:
        yield f"redis://127.0.0.1:{ports['redis']}"
        process.terminate()


@pytest.fixture
def api(ports, postgres, redis_url, tmp_path):
    server = ApiServer(ports["api"], postgres.url, redis_url, tmp_path / "images")
    server.start_process()
    yield server
    server.kill_process()
