from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.utils.decorators import sync_only_middleware

GetResponse = Callable[[HttpRequest], HttpResponseBase]


@sync_only_middleware
def force_synchronous_chain(get_response: GetResponse) -> GetResponse:
    """As the last of `MIDDLEWARE`, makes Django run all earlier ones in one switch of thread.

    Under ASGI each of them would otherwise switch twice.
    """
    return get_response
