from collections.abc import Iterator
from contextlib import contextmanager
from typing import cast

from psycopg import Connection, Copy, sql
from sqlalchemy.orm import Session


@contextmanager
def copy_into(session: Session, table_name: str) -> Iterator[Copy]:
    """Open a `COPY table_name FROM STDIN` in the transaction of `session`."""
    connection = cast(Connection, session.connection().connection.driver_connection)
    statement = sql.SQL("COPY {} FROM STDIN").format(sql.Identifier(table_name))
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        yield copy
