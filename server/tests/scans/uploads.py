"""Sample files, and the calls that upload them."""

import asyncio
import json
from pathlib import Path

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
JPEG_SIGNATURE = b"\xff\xd8\xff\xe0"


def load_sample(file_name):
    """Returns the file's bytes and its `displayName`, `referenceDate` and expected `shifts`."""
    path = SAMPLES_DIRECTORY / file_name
    return path.read_bytes(), json.loads(path.with_suffix(".json").read_text(encoding="utf-8"))


async def upload_scan(
    client, content=JPEG_SIGNATURE, name="Ana Souza", reference_date="2027-03-01"
):
    return await client.post(
        "/scans",
        files={"file": ("schedule.jpg", content, "image/jpeg")},
        data={"name": name, "referenceDate": reference_date},
    )


async def wait_for_result(client, upload_response):
    assert upload_response.status_code == 201, upload_response.text
    job = upload_response.json()
    while job["status"] in ("uploading", "reading"):
        await asyncio.sleep(0.05)
        job = (await client.get(f"/scans/{job['id']}")).json()
    return job
