import json
import subprocess
import sys
from io import BytesIO
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from imports.parsing.cells import Cell
from imports.parsing.errors import UnreadableFileError
from imports.parsing.limits import (
    BYTES_PER_MEGABYTE,
    MAX_CELL_COUNT,
    MAX_EXPANDED_SIZE,
    WORKBOOK_MEMORY_LIMIT,
    WORKBOOK_TIMEOUT_SECONDS,
)

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
WORKER_COMMAND = (
    sys.executable,
    "-I",
    str(Path(__file__).with_name("workbook_worker.py")),
    str(WORKBOOK_MEMORY_LIMIT),
    str(MAX_CELL_COUNT),
)
MESSAGES_BY_CODE = {
    "password_protected": "This workbook has a password. Save a copy without one and import that.",
    "unreadable_file": (
        "This file is damaged or isn’t a spreadsheet. Save it again as .xlsx or .csv."
    ),
    "workbook_too_large": (
        f"This workbook unpacks to more than {MAX_EXPANDED_SIZE // BYTES_PER_MEGABYTE} MB or "
        f"{MAX_CELL_COUNT:,} cells. Copy the reservations into a new file and import that."
    ),
}


def is_workbook(content: bytes) -> bool:
    return content.startswith((ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE))


def read_workbook(content: bytes) -> dict[str, list[list[Cell]]]:
    """Return the rows of each visible sheet of an .xlsx, .xls or .ods file, by sheet name."""
    if content.startswith(ZIP_SIGNATURE) and _get_expanded_size(content) > MAX_EXPANDED_SIZE:
        raise _build_error("workbook_too_large")
    try:
        process = subprocess.run(
            WORKER_COMMAND,
            input=content,
            capture_output=True,
            timeout=WORKBOOK_TIMEOUT_SECONDS,
            check=True,
        )
    except subprocess.TimeoutExpired as error:
        raise _build_error("workbook_too_large") from error
    except subprocess.CalledProcessError as error:
        # Rust prints "memory allocation of N bytes failed", and Python "MemoryError".
        is_out_of_memory = b"memory" in error.stderr.lower()
        code = "workbook_too_large" if is_out_of_memory else "unreadable_file"
        raise _build_error(code) from error
    result = json.loads(process.stdout)
    if "error" in result:
        raise _build_error(result["error"])
    return dict(result["sheets"])


def _get_expanded_size(content: bytes) -> int:
    try:
        with ZipFile(BytesIO(content)) as archive:
            return sum(entry.file_size for entry in archive.infolist())
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise _build_error("unreadable_file") from error


def _build_error(code: str) -> UnreadableFileError:
    return UnreadableFileError(code, MESSAGES_BY_CODE[code])
