from alembic import command
from sqlalchemy import inspect

from pinfolk.migrations.runner import create_alembic_config


def test_migrations_from_an_empty_database_match_the_models(engine):
    with engine.connect() as connection:
        # Raises, and lists the differences, if autogenerate would emit any operation.
        command.check(create_alembic_config(connection))


def test_migrations_downgrade_to_an_empty_schema(engine):
    with engine.connect() as connection, connection.begin() as transaction:
        command.downgrade(create_alembic_config(connection), "base")
        table_names = set(inspect(connection).get_table_names())
        transaction.rollback()

    assert table_names == {"alembic_version", "spatial_ref_sys"}
