import time


def get_timestamp() -> int:
    """Returns the current time in milliseconds since the Unix epoch."""
    return time.time_ns() // 1_000_000
