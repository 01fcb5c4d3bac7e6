import socket
from contextlib import suppress
from threading import Thread

import psycopg
from pydantic import SecretStr

from dev.processes import find_free_port
from minoribi.database import DatabaseSettings


class DatabaseProxy:
    """A TCP proxy to PostgreSQL. Stopping it drops and refuses connections, as a restart does."""

    def __init__(self, target_settings):
        with psycopg.connect(target_settings.libpq_url) as connection:
            self._target_host, self._target_port = connection.info.host, connection.info.port
        self._port = find_free_port()
        self._sockets = []
        url = target_settings.sqlalchemy_url.set(host="127.0.0.1", port=self._port)
        url = url.difference_update_query(["host", "port"])
        self.settings = DatabaseSettings(database_url=SecretStr(url.render_as_string(False)))

    def start_forwarding(self):
        listener = socket.create_server(("127.0.0.1", self._port))
        self._sockets.append(listener)
        Thread(target=self._accept_connections, args=(listener,), daemon=True).start()

    def stop_forwarding(self):
        while self._sockets:
            open_socket = self._sockets.pop(0)
            with suppress(OSError):
                open_socket.shutdown(socket.SHUT_RDWR)
            open_socket.close()

    def _accept_connections(self, listener):
        with suppress(OSError):
            while True:
                client, _ = listener.accept()
                self._sockets.append(client)
                server = self._connect_to_target()
                self._sockets.append(server)
                Thread(target=forward_bytes, args=(client, server), daemon=True).start()
                Thread(target=forward_bytes, args=(server, client), daemon=True).start()

    def _connect_to_target(self):
        if not self._target_host.startswith("/"):
            return socket.create_connection((self._target_host, self._target_port))
        server = socket.socket(socket.AF_UNIX)
        server.connect(f"{self._target_host}/.s.PGSQL.{self._target_port}")
        return server


def forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65_536):
            destination.sendall(data)
