"""Protection against server-side request forgery through feed URLs."""

import socket
from collections.abc import Collection
from ipaddress import IPv6Address, ip_address

from aiohttp import AddrInfoType, ClientHandlerType, ClientRequest, ClientResponse

from calendars.feed_errors import FeedError, FeedErrorCode


def is_public_address(address_text: str) -> bool:
    """Raise ValueError when `address_text` is not an IP address."""
    address = ip_address(address_text)
    if isinstance(address, IPv6Address):
        if address.is_site_local:
            return False
        address = address.ipv4_mapped or address.sixtofour or address
    return address.is_global and not address.is_multicast and not address.is_reserved


class AddressGuard:
    """Checks the IP address of each socket of one request and its redirects.

    The check runs on the address that is about to be connected, after name resolution, so a DNS
    record that changes between two lookups cannot bypass it.
    """

    def __init__(self, allowed_hosts: Collection[str]) -> None:
        self._allowed_hosts = allowed_hosts
        self._is_host_allowed = False

    async def track_host(
        self, request: ClientRequest, handler: ClientHandlerType
    ) -> ClientResponse:
        """Client middleware; aiohttp calls it again for each redirect."""
        self._is_host_allowed = request.url.host in self._allowed_hosts
        return await handler(request)

    def create_socket(self, address_info: AddrInfoType) -> socket.socket:
        family, socket_type, protocol, _, socket_address = address_info
        if not self._is_host_allowed and not is_public_address(socket_address[0]):
            raise FeedError(FeedErrorCode.NON_PUBLIC_ADDRESS)
        return socket.socket(family, socket_type, protocol)
