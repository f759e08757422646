import socket
import threading
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from aiohttp.abc import AbstractResolver

LOOPBACK_ADDRESS = "127.0.0.1"


class FakeResolver(AbstractResolver):
    """Resolves `hosts` to the loopback address, and no other name."""

    def __init__(self, *hosts):
        self.hosts = hosts

    async def resolve(self, host, port=0, family=socket.AF_INET):
        if host not in self.hosts:
            raise OSError(f"Unknown host {host!r}")
        address = {"host": LOOPBACK_ADDRESS, "port": port, "family": socket.AF_INET}
        return [{**address, "hostname": host, "proto": 0, "flags": socket.AI_NUMERICHOST}]

    async def close(self):
        pass


@dataclass
class FakeResponse:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    hangs: bool = False
    """Whether the connection stays open after `body`, until `release_hanging_requests`."""


class FakeFeedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__((LOOPBACK_ADDRESS, 0), _RequestHandler)
        self.responses_by_path = {}
        self.request_headers = []
        self.release_event = threading.Event()

    def get_url(self, path="/feed.ics", host=LOOPBACK_ADDRESS):
        return f"http://{host}:{self.server_port}{path}"

    def set_response(self, body=b"", path="/feed.ics", **options):
        self.responses_by_path[path] = FakeResponse(body, **options)

    def release_hanging_requests(self):
        self.release_event.set()


class _RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_headers.append(self.headers)
        response = self.server.responses_by_path.get(self.path, FakeResponse(status=404))
        if "ETag" in response.headers and self.headers["If-None-Match"] == response.headers["ETag"]:
            response = FakeResponse(status=304)
        self.send_response_only(response.status)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.body)
        if response.hangs:
            self.server.release_event.wait()
