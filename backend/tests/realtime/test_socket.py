"""The socket's server and the HTTP client have separate contexts, like two API processes."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets import ConnectionClosed, connect

from cabriole.realtime import router
from cabriole.realtime.hub import READY_MESSAGE, MessageQueue, enqueue_message
from tests.scenarios import send_ping, start_duty

RECEIVE_TIMEOUT_S = 10


@pytest.fixture
async def open_socket(server_url):
    async with AsyncExitStack() as stack:

        async def open_with_message(message):
            socket = await stack.enter_async_context(connect(f"ws{server_url[4:]}/ws", proxy=None))
            await socket.send(message)
            return socket

        yield open_with_message


@pytest.fixture
def subscribe(open_socket):
    async def subscribe_account(account):
        socket = await open_socket(json.dumps({"accessToken": account.token}))
        assert await receive_event(socket) == {"type": "ready"}
        return socket

    return subscribe_account


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_S))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_event(socket)
    return closure.value.rcvd.code


async def test_customer_receives_the_drivers_position(create_scenario, subscribe):
    scenario = await create_scenario("driver_en_route")
    socket = await subscribe(scenario.customer)

    await send_ping(scenario.driver, lat=45.7591)

    event = await receive_event(socket)
    assert (event["orderId"], event["position"]["lat"]) == (scenario.id, 45.7591)


@pytest.mark.parametrize("party", ["customer", "support"])
async def test_order_event_holds_only_the_id(create_scenario, subscribe, party):
    scenario = await create_scenario("driver_en_route")
    socket = await subscribe(getattr(scenario, party))

    await scenario.make_step("arrived")

    assert await receive_event(socket) == {"type": "order_changed", "orderId": scenario.id}


async def test_driver_is_told_of_an_offer(create_scenario, subscribe, run_timers):
    scenario = await create_scenario()
    await start_duty(scenario.driver)
    socket = await subscribe(scenario.driver)

    await run_timers()

    assert await receive_event(socket) == {"type": "shift_changed"}


async def test_customer_receives_nothing_of_another_order(create_scenario, subscribe):
    other, own = await create_scenario("driver_en_route"), await create_scenario()
    socket = await subscribe(own.customer)

    await send_ping(other.driver)
    await other.make_step("arrived")
    await own.cancel_order()

    assert (await receive_event(socket))["orderId"] == own.id


async def test_positions_stop_when_the_driver_is_removed(create_scenario, subscribe):
    scenario = await create_scenario("driver_en_route")
    await scenario.change_state(scenario.support, "requested")
    socket = await subscribe(scenario.customer)

    await send_ping(scenario.driver)
    await scenario.cancel_order()

    assert (await receive_event(socket))["type"] == "order_changed"


async def test_signing_out_closes_the_socket(create_account, subscribe):
    customer = await create_account("customer")
    socket = await subscribe(customer)

    await customer.client.post("/auth/logout")

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [('{"accessToken": "unknown"}', 4401), ("hello", 1008), (b"\x00", 1008), ("a" * 2000, 1009)],
    ids=["unknown token", "text", "binary", "oversized"],
)
async def test_invalid_first_message_closes_the_socket(open_socket, message, expected_code):
    assert await receive_close_code(await open_socket(message)) == expected_code


async def test_second_message_closes_the_socket(create_account, subscribe):
    socket = await subscribe(await create_account("customer"))

    await socket.send("more")

    assert await receive_close_code(socket) == 1008


def test_backlog_of_a_slow_client_becomes_a_refetch():
    queue = MessageQueue(2)

    for message in "abc":
        enqueue_message(queue, message)

    assert (queue.get_nowait(), queue.empty()) == (READY_MESSAGE, True)


async def test_socket_without_credentials_is_closed_after_the_timeout(server_url, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_S", 0)

    async with connect(f"ws{server_url[4:]}/ws", proxy=None) as socket:
        assert await receive_close_code(socket) == router.CloseCode.POLICY_VIOLATION


async def test_socket_beyond_the_limit_per_user_is_refused(create_account, subscribe, open_socket):
    customer = await create_account("customer")
    for _ in range(router.MAX_SOCKETS_PER_USER):
        await subscribe(customer)

    socket = await open_socket(json.dumps({"accessToken": customer.token}))

    assert await receive_close_code(socket) == router.CloseCode.TRY_AGAIN_LATER
