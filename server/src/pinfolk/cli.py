"""The `pinfolk` command."""

import json

import typer
from sqlalchemy.orm import Session

from pinfolk.database import create_database_engine
from pinfolk.geo.commands import app as geo_app
from pinfolk.images.storage import ImageStorage
from pinfolk.main import create_api
from pinfolk.maintenance import delete_expired_rows, delete_orphaned_images
from pinfolk.migrations.runner import upgrade_database
from pinfolk.settings import DatabaseSettings, Settings, load_settings

app = typer.Typer(help="Manage a Pinfolk server.", no_args_is_help=True)
app.add_typer(geo_app, name="geo")


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no settings."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    upgrade_database(create_database_engine(load_settings(DatabaseSettings)))
    typer.echo("The database is up to date.")


@app.command("prune")
def prune_data() -> None:
    """Delete expired sessions, codes and idempotency keys, and orphaned images. Run it daily."""
    settings = load_settings(Settings)
    with Session(create_database_engine(settings)) as session:
        delete_expired_rows(session)
        session.commit()
        image_count = delete_orphaned_images(session, ImageStorage(settings.storage_directory))
    typer.echo(f"Deleted expired rows and {image_count} orphaned images.")
