"""Helpers shared by the tests of every feature."""

from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

from fastapi.testclient import TestClient
from PIL import Image
from sqlalchemy import func, select

PASSWORD = "correct horse battery"


@dataclass
class Account:
    """A signed-in user. It has the request methods of `TestClient`, with the bearer token."""

    client: TestClient
    id: UUID
    email: str
    username: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, url, headers=None, **kwargs):
        return self.client.request(method, url, headers=self.headers | (headers or {}), **kwargs)

    def get(self, url, **kwargs):
        return self.request("GET", url, **kwargs)

    def post(self, url, **kwargs):
        return self.request("POST", url, **kwargs)

    def put(self, url, **kwargs):
        return self.request("PUT", url, **kwargs)

    def patch(self, url, **kwargs):
        return self.request("PATCH", url, **kwargs)

    def delete(self, url, **kwargs):
        return self.request("DELETE", url, **kwargs)


def encode_image(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "tomato").save(output, image_format, **save_options)
    return output.getvalue()


def get_error(response):
    return response.status_code, response.json()["code"]


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]


def get_json(response):
    assert response.is_success, response.text
    return response.json()


def count_rows(session, model, **column_values):
    return session.scalar(select(func.count()).select_from(model).filter_by(**column_values))
