"""The development entry: `python -m dev`. It needs only PostgreSQL with PostGIS."""

import logging
import shutil
import socket
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import exists, make_url, select
from sqlalchemy.orm import Session

from dev.databases import (
    connect_to_server,
    create_database_if_missing,
    drop_database,
    get_database_url,
)
from dev.fakes import FakeMailSender, FakePushSender
from dev.router import create_dev_router
from dev.seed import seed_database
from dev.services import create_dev_services
from dev.settings import create_dev_settings, get_data_directory
from pinfolk.database import create_database_engine
from pinfolk.geo.bundled import load_bundled_data
from pinfolk.main import create_app
from pinfolk.migrations.runner import upgrade_database
from pinfolk.models.users import User


def prepare_database(database_url: str, *, reset: bool) -> None:
    try:
        with connect_to_server(database_url) as connection:
            query = "SELECT FROM pg_available_extensions WHERE name = 'postgis'"
            if not connection.execute(query).rowcount:
                raise SystemExit("PostGIS is missing. Install it for your PostgreSQL version.")
        if reset:
            drop_database(database_url)
            shutil.rmtree(get_data_directory(database_url), ignore_errors=True)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)}. "
            f"Start it, or set DATABASE_URL. ({reason})"
        ) from None


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError:
        raise SystemExit(f"Cannot listen on {host}:{port}. Stop whatever uses that port.") from None


def run_dev_server(
    port: int = 8000,
    host: str = "127.0.0.1",
    seed: Annotated[bool, typer.Option(help="Add demo data to a database with no users.")] = True,
    reset: Annotated[bool, typer.Option(help="Drop the database and its images first.")] = False,
) -> None:
    """Create, migrate and seed the database at DATABASE_URL, then serve the API with stand-ins."""
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    database_url = get_database_url()
    check_port(host, port)
    prepare_database(database_url, reset=reset)

    settings = create_dev_settings(database_url)
    engine = create_database_engine(settings)
    mail_sender, push_sender = FakeMailSender(), FakePushSender()
    services = create_dev_services(settings, engine, mail_sender, push_sender)

    upgrade_database(engine)
    with Session(engine) as session:
        load_bundled_data(session)
        session.commit()
        if seed and not session.scalar(select(exists(User))):
            seed_database(session, settings, services)
            session.commit()

    app = create_app(settings, services)
    app.include_router(create_dev_router(mail_sender, push_sender))
    uvicorn.run(
        app,
        host=host,
        port=port,
        access_log=False,
        timeout_graceful_shutdown=2,
        # A Jest process that renders for longer than this reuses a connection that has closed.
        timeout_keep_alive=120,
    )


if __name__ == "__main__":
    typer.run(run_dev_server)
