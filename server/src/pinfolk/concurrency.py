"""A bounded thread pool for password hashing and image decoding."""

import asyncio
import os
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

T = TypeVar("T")
Arguments = TypeVarTuple("Arguments")

# Separate from the request thread pool, so that a burst of sign-ins or uploads neither starves
# other requests nor decodes dozens of images in memory at once.
_executor = ThreadPoolExecutor(min(4, os.cpu_count() or 1), thread_name_prefix="cpu-bound")


async def run_cpu_bound(function: Callable[[*Arguments], T], *args: *Arguments) -> T:
    return await asyncio.get_running_loop().run_in_executor(_executor, function, *args)
