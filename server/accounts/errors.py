from core.errors import ConflictError, NotAuthenticatedError


class InvalidCredentialsError(NotAuthenticatedError):
    code = "invalid_credentials"
    message = "That email and password don’t match."


class AccountDeletedError(NotAuthenticatedError):
    code = "account_deleted"
    message = "This account has been deleted."


class DuplicateEmailError(ConflictError):
    code = "duplicate_email"
    message = "An account with this email already exists."

    def __init__(self) -> None:
        super().__init__(fields={"email": self.message})
