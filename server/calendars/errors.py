from core.errors import ConflictError


class DuplicateFeedError(ConflictError):
    code = "duplicate_calendar_feed"
    message = "This calendar is already connected to this unit."

    def __init__(self) -> None:
        super().__init__(fields={"url": self.message})


class ConflictEndedError(ConflictError):
    code = "conflict_ended"
    message = "These reservations no longer overlap."
