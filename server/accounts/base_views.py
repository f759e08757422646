from typing import cast

from rest_framework.views import APIView

from accounts.models import Owner


class OwnerView(APIView):
    @property
    def owner(self) -> Owner:
        """The signed-in owner; the default permission has rejected anonymous requests."""
        return cast(Owner, self.request.user)
