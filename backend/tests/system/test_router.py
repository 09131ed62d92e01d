from redis.asyncio import Redis

from tests.scenarios import read_body, read_error


async def test_health_is_ok_when_both_servers_answer(client):
    assert read_body(await client.get("/health")) == {"status": "ok"}


async def test_health_fails_without_redis(client, context, tmp_path):
    context.redis = Redis(unix_socket_path=str(tmp_path / "missing.sock"))

    assert read_error(await client.get("/health")) == (503, "service_unavailable")


async def test_config_holds_only_public_settings(client):
    config = read_body(await client.get("/config"))

    assert set(config) == {"supportPhone", "webUrl", "mapStyleUrl", "mapStyleDarkUrl"}
