"""Connections and transactions."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from anyio import CancelScope, to_thread
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.orm import Session

from pinfolk.settings import DatabaseSettings

P = ParamSpec("P")
T = TypeVar("T")

CONNECT_TIMEOUT_SECONDS = 3
TCP_TIMEOUT_MILLISECONDS = 10_000

logger = logging.getLogger(__name__)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_TIMEOUT_MILLISECONDS,
            # JIT compilation takes longer than any of this API's queries. The default page cost
            # assumes rotating disks, and makes joins scan whole tables for a few hundred rows.
            "options": "-c jit=off -c random_page_cost=1.1 -c timezone=UTC",
        },
    )


class Database:
    def __init__(self, engine: Engine, pool_size: int) -> None:
        self.engine = engine
        # Without it, requests waiting for a connection occupy every worker thread while the
        # requests holding the connections wait for a thread: a deadlock.
        self._semaphore = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[Session]:
        """Yield a session for use in worker threads. Commits unless the block raises."""
        async with self._semaphore:
            session = Session(self.engine, expire_on_commit=False)
            end_transaction = _commit_transaction
            try:
                yield session
            except BaseException:
                end_transaction = _roll_back_transaction
                raise
            finally:
                with CancelScope(shield=True):
                    await to_thread.run_sync(end_transaction, session)

    async def run_in_transaction(
        self, operation: Callable[Concatenate[Session, P], T], *args: P.args, **kwargs: P.kwargs
    ) -> T:
        """Run `operation(session, ...)` in a worker thread, in a transaction of its own."""
        async with self.open_transaction() as session:
            return await to_thread.run_sync(lambda: operation(session, *args, **kwargs))


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction has committed, before the response is sent.

    A failure is logged and does not fail the request. The callback may use `session`, and must
    then commit it.
    """
    session.info.setdefault("after_commit", []).append(callback)


def run_after_rollback(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` if the transaction is rolled back. A failed commit, whose outcome is
    unknown, does not call it."""
    session.info.setdefault("after_rollback", []).append(callback)


def _commit_transaction(session: Session) -> None:
    with session:
        session.commit()
        _run_callbacks(session, "after_commit")


def _roll_back_transaction(session: Session) -> None:
    _run_callbacks(session, "after_rollback")
    session.close()


def _run_callbacks(session: Session, stage: str) -> None:
    for callback in session.info.pop(stage, []):
        try:
            callback()
        except Exception:
            logger.exception("Transaction callback failed", extra={"stage": stage})
            session.close()


async def open_request_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    database: Database = connection.app.state.services.database
    async with database.open_transaction() as session:
        yield session


# The function scope commits before the response is sent, so a failed commit is never a 2xx.
DatabaseSession = Annotated[Session, Depends(open_request_transaction, scope="function")]
