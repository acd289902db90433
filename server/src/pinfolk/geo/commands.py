"""The `pinfolk geo` commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from rich.console import Console
from rich.progress import BarColumn, Progress, SpinnerColumn, TextColumn, TimeElapsedColumn
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from pinfolk.database import create_database_engine
from pinfolk.geo.bundled import load_bundled_data, load_world_data
from pinfolk.geo.extract import InvalidExtractError
from pinfolk.geo.importer import IMPORT_STEP_COUNT, import_region
from pinfolk.models.geo import ProviderPlace, Region
from pinfolk.settings import DatabaseSettings, load_settings

app = typer.Typer(help="Manage the map data in the database at DATABASE_URL.", no_args_is_help=True)


@app.command("import")
def import_extract(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="An .osm.pbf extract.")],
    name: Annotated[
        str | None, typer.Option(help="The region's name. Defaults to the name of the file.")
    ] = None,
) -> None:
    """Import an OpenStreetMap extract, replacing the region that has the same name."""
    region_name = (name or "").strip() or file.name.removesuffix(".pbf").removesuffix(".osm")
    columns = (SpinnerColumn(), BarColumn(), TimeElapsedColumn(), TextColumn("{task.description}"))
    try:
        with (
            Progress(*columns, console=Console(stderr=True), transient=True) as progress,
            _open_transaction() as session,
        ):
            task_id = progress.add_task("Loading the world's cities", total=IMPORT_STEP_COUNT)
            load_world_data(session)
            region_id = import_region(
                session,
                region_name,
                file,
                lambda index, text: progress.update(task_id, completed=index, description=text),
            )
            place_count = _format_place_count(session, region_id)
    except InvalidExtractError as error:
        _exit_with_error(f"{error}. Nothing was changed.")
    typer.echo(f"Imported region {region_name} with {place_count}.")


@app.command("load-bundled")
def load_bundled() -> None:
    """Load the world's cities and countries, and central Helsinki, unless already present."""
    with _open_transaction() as session:
        load_bundled_data(session)
    typer.echo("The bundled data is loaded.")


@app.command("list")
def list_regions() -> None:
    """List the imported regions."""
    with _open_transaction() as session:
        for region in session.scalars(select(Region).order_by(Region.name)).all():
            place_count = _format_place_count(session, region.id)
            typer.echo(f"{region.name}\t{place_count}\t{region.imported_at:%Y-%m-%d}")


@app.command("remove")
def remove_region(name: str) -> None:
    """Delete a region's provider places, map and road graph. Users' places are not affected."""
    with _open_transaction() as session:
        if not session.scalar(delete(Region).where(Region.name == name).returning(Region.id)):
            _exit_with_error(f"No region is named {name!r}. See `pinfolk geo list`.")
    typer.echo(f"Removed region {name}.")


@contextmanager
def _open_transaction() -> Iterator[Session]:
    engine = create_database_engine(load_settings(DatabaseSettings))
    try:
        with Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()


def _format_place_count(session: Session, region_id: int) -> str:
    statement = select(func.count()).where(ProviderPlace.region_id == region_id)
    place_count = session.execute(statement).scalar_one()
    return "1 place" if place_count == 1 else f"{place_count:,} places"


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)
