from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import cast

from psycopg import Connection, Copy, sql
from sqlalchemy.orm import Session


@contextmanager
def copy_into(
    session: Session, table_name: str, column_names: Sequence[str] = ()
) -> Iterator[Copy]:
    """Open a COPY in the transaction of `session`. `column_names` defaults to all columns."""
    connection = cast(Connection, session.connection().connection.driver_connection)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    template = sql.SQL("COPY {0} ({1}) FROM STDIN" if column_names else "COPY {0} FROM STDIN")
    statement = template.format(sql.Identifier(table_name), columns)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        yield copy
