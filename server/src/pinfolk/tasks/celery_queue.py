from celery import Celery

from pinfolk.tasks.definitions import Task

TASK_NAME = "pinfolk.run_task"
BROKER_TIMEOUT_SECONDS = 0.5


class CeleryTaskQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = Celery("pinfolk", broker=redis_url, set_as_current=False)
        # A request waits for `enqueue_task`, so an unreachable broker must fail quickly.
        self._celery.conf.update(
            task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
            broker_transport_options={
                "max_retries": 0,
                "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
                "socket_timeout": BROKER_TIMEOUT_SECONDS,
            },
        )

    def enqueue_task(self, task: Task) -> None:
        # `argsrepr` replaces the payload, which holds codes and messages, in Celery's logs.
        self._celery.send_task(TASK_NAME, [task.model_dump_json()], argsrepr=task.kind)
