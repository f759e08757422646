from core.errors import ConflictError, UnprocessableError


class DuplicateUnitNameError(ConflictError):
    code = "duplicate_unit_name"
    message = "You already have a unit with this name."

    def __init__(self) -> None:
        super().__init__(fields={"name": self.message})


class UnitHasReservationsError(ConflictError):
    code = "unit_has_reservations"
    message = "This unit has reservations. Delete or move them first."


class UnitNotFoundError(UnprocessableError):
    code = "unit_not_found"
    message = "That unit no longer exists. Choose another one."

    def __init__(self) -> None:
        super().__init__(fields={"unitId": self.message})
