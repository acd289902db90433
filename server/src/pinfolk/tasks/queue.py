from typing import Protocol

from sqlalchemy.orm import Session

from pinfolk.database import run_after_commit
from pinfolk.tasks.definitions import Task


class TaskQueue(Protocol):
    def enqueue_task(self, task: Task) -> None: ...


def enqueue_after_commit(session: Session, queue: TaskQueue, task: Task) -> None:
    """Enqueue `task` if the transaction commits. An unreachable queue does not fail the request."""
    run_after_commit(session, lambda: queue.enqueue_task(task))
