"""An HTTP server on loopback that stands in for the operator's CRM or signage product."""

import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from standardwebhooks import Webhook

SECRET = "whsec_dGVzdC1vbmx5LXdlYmhvb2stc2VjcmV0"


class Receiver(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/hook"
        self.requests = []
        self.response_status = 204
        self.response_headers = {}
        # Requests wait while it is cleared.
        self.is_responding = threading.Event()
        self.is_responding.set()

    def list_verified_payloads(self):
        return [Webhook(SECRET).verify(body, headers) for headers, body in self.requests]


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["content-length"]))
        self.server.requests.append((dict(self.headers), body))
        self.server.is_responding.wait()
        self.send_response(self.server.response_status)
        for name, value in self.server.response_headers.items():
            self.send_header(name, value)
        self.end_headers()


@contextmanager
def run_receiver():
    with Receiver() as receiver:
        threading.Thread(target=receiver.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield receiver
        finally:
            receiver.is_responding.set()
            receiver.shutdown()
