"""The external dependencies that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pinfolk.auth.identity import IdentityProvider, IdentityVerifier
from pinfolk.database import Database
from pinfolk.images.storage import ImageStorage
from pinfolk.rate_limits.limiter import RateLimiter
from pinfolk.settings import Settings
from pinfolk.tasks.queue import TaskQueue


@dataclass
class Services:
    database: Database
    images: ImageStorage
    tasks: TaskQueue
    rate_limiter: RateLimiter
    identity_verifiers: Mapping[IdentityProvider, IdentityVerifier]


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


ServicesDependency = Annotated[Services, Depends(get_services)]
SettingsDependency = Annotated[Settings, Depends(get_settings)]
