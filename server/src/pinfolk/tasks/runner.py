from dataclasses import dataclass
from typing import assert_never

from pinfolk.images.storage import ImageStorage
from pinfolk.mail.messages import render_message
from pinfolk.mail.sender import MailSender
from pinfolk.push.sender import PushSender
from pinfolk.tasks.definitions import DeleteImages, RegisterPushToken, SendMail, SendPush, Task


@dataclass(frozen=True)
class TaskRunner:
    mail_sender: MailSender
    push_sender: PushSender
    images: ImageStorage

    def run_task(self, task: Task) -> None:
        match task:
            case SendMail():
                self.mail_sender.send_message(render_message(task, self.images))
            case SendPush():
                self.push_sender.send(task.user_id, task.title, task.body, task.data)
            case RegisterPushToken():
                self.push_sender.register(task.token)
            case DeleteImages():
                for key in task.keys:
                    self.images.delete_image(key)
            case _:
                assert_never(task)
