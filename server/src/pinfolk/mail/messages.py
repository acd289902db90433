"""Renders mail from `templates/<name>.txt` and `templates/<name>.html`."""

from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from pinfolk.images.storage import ImageStorage
from pinfolk.tasks.definitions import SendMail

SUBJECTS = {
    "confirm_email": "Confirm your email for Pinfolk",
    "reset_password": "Reset your Pinfolk password",
    "feedback": "New Pinfolk feedback",
}

_environment = Environment(
    loader=PackageLoader("pinfolk.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_message(task: SendMail, images: ImageStorage) -> EmailMessage:
    message = EmailMessage()
    message["To"] = task.recipient
    message["Subject"] = SUBJECTS[task.template]
    text = _environment.get_template(f"{task.template}.txt").render(task.context)
    html = _environment.get_template(f"{task.template}.html").render(task.context)
    message.set_content(text)
    message.add_alternative(html, subtype="html")
    if task.attachment_key:
        content = images.get_path(task.attachment_key, "full").read_bytes()
        message.add_attachment(content, maintype="image", subtype="jpeg", filename="screenshot.jpg")
    return message
