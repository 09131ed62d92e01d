"""Generates valid and invalid requests for every operation of the OpenAPI file, as each role.

FUZZ_EXAMPLES sets the examples per operation; FUZZ_PHASES=coverage,fuzzing adds boundaries.
"""

import asyncio
import os
import sys

import pytest

from tests.scenarios import create_discount_body, get_json, read_body

EXAMPLE_COUNT = os.environ.get("FUZZ_EXAMPLES", "4")
PHASES = os.environ.get("FUZZ_PHASES", "fuzzing")
CHECKS = (
    "not_a_server_error,status_code_conformance,"
    "content_type_conformance,response_schema_conformance"
)
# These end the session, which would turn every later request into a 401.
SESSION_ENDING_OPERATIONS = "^(revoke_current_session|delete_account)$"


@pytest.fixture
async def accounts_by_role(create_scenario, create_account, settle_bills, tmp_path):
    """Also writes the ids of existing rows into the configuration, so requests get past 404."""
    completed = await create_scenario("completed")
    await settle_bills()
    scenario = await create_scenario("arrived", type="child", customer=completed.customer)
    admin = await create_account("admin")
    code = await admin.client.post("/admin/discount-codes", json=create_discount_body())
    [receipt] = await get_json(scenario.customer, f"/orders/{completed.id}/receipts")
    path_parameters = {
        "order_id": scenario.id,
        "driver_id": scenario.driver.id,
        "city_id": scenario.order["cityId"],
        "id": completed.driver.id,
        "receipt_id": receipt["id"],
        "discount_code_id": read_body(code)["id"],
    }
    lines = [f'"path.{name}" = "{value}"' for name, value in path_parameters.items()]
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *lines]))
    return {
        "customer": scenario.customer,
        "driver": scenario.driver,
        "support": scenario.support,
        "admin": admin,
    }


@pytest.mark.parametrize("role", ["anonymous", "customer", "driver", "support", "admin"])
async def test_no_request_gets_a_server_error_or_an_undocumented_reply(
    role, accounts_by_role, server_url, tmp_path
):
    token = accounts_by_role[role].token if role in accounts_by_role else "none"
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json"),
        *("--header", f"Authorization: Bearer {token}"),
        *("--checks", CHECKS, "--phases", PHASES, "--max-examples", EXAMPLE_COUNT, "--seed", "1"),
        *("--exclude-operation-id-regex", SESSION_ENDING_OPERATIONS),
        *("--suppress-health-check", "all", "--generation-database", "none", "--no-color"),
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
    assert b" passed" in output
