"""Alembic's environment: migrates the caller's connection, or else DATABASE_URL."""

from importlib import import_module
from pkgutil import iter_modules

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import Connection

from pinfolk import models
from pinfolk.database import create_database_engine
from pinfolk.models.base import Base
from pinfolk.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_object=alembic_helpers.include_object,
        process_revision_directives=alembic_helpers.writer,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()


for module in iter_modules(models.__path__, prefix=f"{models.__name__}."):
    import_module(module.name)

if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(load_settings(DatabaseSettings)).begin() as new_connection:
        run_migrations(new_connection)
