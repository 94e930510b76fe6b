from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends

from provento.dependencies import AppResources


async def get_device_notifier(
    background_tasks: BackgroundTasks, resources: AppResources
) -> Callable[[UUID], None]:
    """Returns a function that tells a user's devices to pull, once the request has committed."""
    publish_change = resources.change_notifier.publish_change
    return lambda user_id: background_tasks.add_task(publish_change, user_id)


NotifyDevices = Annotated[Callable[[UUID], None], Depends(get_device_notifier)]
