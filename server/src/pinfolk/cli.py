"""The `pinfolk` command."""

import json

import typer

from pinfolk.database import create_database_engine
from pinfolk.geo.commands import app as geo_app
from pinfolk.main import create_api
from pinfolk.migrations.runner import upgrade_database
from pinfolk.settings import DatabaseSettings, load_settings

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
