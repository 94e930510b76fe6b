import asyncio
import sys

from tests.support.api_process import run_api_process
from tools.export_openapi import OPENAPI_PATH, render_openapi

SCHEMATHESIS_OPTIONS = [
    "--checks=not_a_server_error,status_code_conformance,content_type_conformance,"
    "response_schema_conformance",
    "--phases=fuzzing",
    "--max-examples=10",
    "--seed=1",
    "--generation-database=none",
    # Either would revoke the token that the other operations need.
    "--exclude-operation-id=sign_out",
    "--exclude-operation-id=delete_account",
]


def test_openapi_json_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


async def test_schemathesis_finds_no_server_error_or_undocumented_response(
    settings, user_session, tmp_path
):
    rate_limits = {name: "1000/second" for name, _ in settings if name.startswith("rate_limit_")}
    async with run_api_process(settings.model_copy(update=rate_limits)) as api:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH, f"--url={api.url}"),
            f"--header=Authorization: Bearer {user_session.token}",
            *SCHEMATHESIS_OPTIONS,
            cwd=tmp_path,
            stdout=asyncio.subprocess.PIPE,
        )
        report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()
