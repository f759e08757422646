import logging
from hashlib import sha256

from redis.exceptions import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class FailOpenThrottle(SimpleRateThrottle):
    """Limits requests per owner or client address, and allows them while Redis is unreachable."""

    def get_subject(self, request: Request) -> str:
        return str(request.user.pk if request.user.is_authenticated else self.get_ident(request))

    def get_cache_key(self, request: Request, view: APIView) -> str:
        digest = sha256(self.get_subject(request).encode(errors="replace")).hexdigest()
        return f"throttle:{self.scope}:{digest}"

    def allow_request(self, request: Request, view: APIView) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            logger.warning("Rate limit skipped because Redis is unreachable: scope=%s", self.scope)
            return True


class UploadThrottle(FailOpenThrottle):
    scope = "upload"
