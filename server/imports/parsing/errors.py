from core.errors import UnprocessableError


class UnreadableFileError(UnprocessableError):
    def __init__(self, code: str, message: str) -> None:
        self.code = code
        super().__init__(message)


class InvalidCellError(ValueError):
    """A cell is not a value of its column's type."""


class AmbiguousCellError(InvalidCellError):
    """A cell has two readings, and neither the file nor an option selects one."""
