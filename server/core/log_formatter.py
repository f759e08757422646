import logging
import re

# PostgreSQL quotes the whole row, with its guest data, when it violates a constraint.
FAILING_ROW_PATTERN = re.compile(r"(?<=Failing row contains )\(.*?\)\.(?=[\n'\"]|\Z)", re.DOTALL)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return FAILING_ROW_PATTERN.sub("[redacted]", super().format(record))
