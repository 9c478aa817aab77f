import json

from websockets.exceptions import ConnectionClosed

TIMEOUT_SECONDS = 20
# Engine.IO's packet type followed by socket.io's.
PING, PONG = "2", "3"
CONNECT, DISCONNECT, EVENT, ACK, CONNECT_ERROR = "40", "41", "42", "43", "44"


class SocketClient:
    """A blocking socket.io client, so that a test sees each packet in the order of arrival."""

    def __init__(self, websocket, credentials):
        self.websocket = websocket
        self._receive_packet()
        self.websocket.send(CONNECT + json.dumps(credentials))
        packet = self._receive_packet()
        self.refusal = json.loads(packet[2:])["message"] if packet[:2] == CONNECT_ERROR else None

    def call_event(self, name, *args):
        """Emit an event and return the arguments of its acknowledgement."""
        self.websocket.send(f"{EVENT}1{json.dumps([name, *args])}")
        return json.loads(self._receive_packet().removeprefix(f"{ACK}1"))

    def receive_event(self):
        """Return the next event's name and data, or how the server ended the connection."""
        try:
            packet = self._receive_packet()
        except ConnectionClosed:
            return "transport closed", None
        if packet.startswith(EVENT):
            return tuple(json.loads(packet[2:]))
        return ("disconnected" if packet == DISCONNECT else "transport closed"), None

    def receive_names(self, count):
        return [self.receive_event()[0] for _ in range(count)]

    def _receive_packet(self):
        while (packet := self.websocket.recv(TIMEOUT_SECONDS)) == PING:
            self.websocket.send(PONG)
        return packet
