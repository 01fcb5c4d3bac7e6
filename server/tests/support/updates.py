from contextlib import contextmanager


@contextmanager
def connect_to_updates(client, token=None):
    with client.websocket_connect("/updates") as websocket:
        websocket.send_json({"token": token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket
