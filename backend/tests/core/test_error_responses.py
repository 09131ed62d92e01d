import pytest

from cabriole.core.context import Context
from cabriole.core.middleware import MAX_BODY_BYTES
from tests.scenarios import read_error, request_quote

JSON_HEADERS = {"Content-Type": "application/json"}


async def post_login(client, content):
    return await client.post("/auth/login", content=content, headers=JSON_HEADERS)


async def test_unknown_path_has_an_error_body(client):
    assert read_error(await client.get("/missing")) == (404, "not_found")


async def test_oversized_body_is_refused(client):
    response = await post_login(client, b" " * (MAX_BODY_BYTES + 1))

    assert read_error(response) == (413, "body_too_large")


async def test_oversized_chunked_body_is_refused(client):
    async def stream_chunks():
        for _ in range(3):
            yield b" " * (MAX_BODY_BYTES // 2)

    assert read_error(await post_login(client, stream_chunks())) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content", [b"{", b"[" * 100_000, b"\xff\xfe\xfd"], ids=["truncated", "nested", "binary"]
)
async def test_unreadable_json_is_a_client_error(client, content):
    assert (await post_login(client, content)).status_code in (400, 422)


async def test_null_character_is_a_field_error(create_account):
    response = await request_quote(await create_account("customer"), note="a\x00b")

    assert response.json()["fields"] == {"note": "invalid"}


async def test_unreachable_database_is_reported_as_unavailable(app, client, settings, adapters):
    database_url = "postgresql://postgres@/cabriole_test?host=/nonexistent"
    app.state.context = Context(
        settings.model_copy(update={"database_url": database_url}), adapters
    )

    assert read_error(await client.get("/cities")) == (503, "service_unavailable")


async def test_each_response_has_its_own_request_id(client):
    responses = [await client.get("/config") for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


async def test_responses_forbid_caching(create_account):
    response = await (await create_account("customer")).client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"


async def test_cors_allows_only_the_configured_origin(client, settings):
    allowed = await client.get("/config", headers={"Origin": settings.web_url})
    other = await client.get("/config", headers={"Origin": "http://other.example.com"})

    assert allowed.headers["Access-Control-Allow-Origin"] == settings.web_url
    assert "Access-Control-Allow-Origin" not in other.headers
