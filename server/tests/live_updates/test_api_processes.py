from tests.support.api import post_lead, read_json
from tests.support.live_updates import LiveConnector, build_event
from tests.support.processes import create_process_client, run_api_process
from tyresetu.core.clock import get_system_time


async def test_lead_created_on_one_process_reaches_only_its_dealer_on_another(
    app, environment, create_client, factory, team, clock
):
    clock.now = get_system_time()
    other_dealer = await factory.create_mapped_dealer(team.leader)
    with run_api_process(environment) as http_port, run_api_process(environment) as socket_port:
        client = create_process_client(http_port, create_client(team.expert).headers)
        async with LiveConnector(app, socket_port) as connector:
            dealer_socket = await connector.subscribe_user(team.dealer)
            other_socket = await connector.subscribe_user(other_dealer)

            lead = read_json(await post_lead(client))

            assert build_event("lead_changed", lead["id"]) in await dealer_socket.drain_events()
            assert await other_socket.drain_events() == []
