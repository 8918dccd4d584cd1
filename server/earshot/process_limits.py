"""Resource limits of a parser process, which imports this module. Keep its imports few."""

import os
import signal
import sys
from collections.abc import Callable
from typing import TypeVar

ResultT = TypeVar("ResultT")

MAX_CPU_SECONDS = 3
MAX_MEMORY_BYTES = 768 * 1024**2
# Lets the server's own process answer cached requests first when every core is busy.
NICENESS = 10


def call_with_limits(function: Callable[[], ResultT]) -> ResultT:
    if sys.platform != "linux":
        return function()
    import resource  # Windows lacks this module.

    os.nice(max(NICENESS - os.nice(0), 0))
    _, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
    if hard_limit == resource.RLIM_INFINITY or hard_limit > MAX_MEMORY_BYTES:
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, hard_limit))
    # The default action of SIGPROF terminates the process, even inside a C extension.
    signal.setitimer(signal.ITIMER_PROF, MAX_CPU_SECONDS)
    try:
        return function()
    finally:
        signal.setitimer(signal.ITIMER_PROF, 0)
