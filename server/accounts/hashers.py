from django.contrib.auth.hashers import Argon2PasswordHasher


class PasswordHasher(Argon2PasswordHasher):
    """Argon2id with 19 MiB. At Django's 100 MiB, three concurrent sign-ins need 300 MB."""

    memory_cost = 19 * 1024
    time_cost = 3
    parallelism = 1
