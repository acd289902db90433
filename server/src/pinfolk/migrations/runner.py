from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, Engine


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "pinfolk:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), "head")
