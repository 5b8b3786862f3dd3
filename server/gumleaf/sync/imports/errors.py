from dataclasses import dataclass


@dataclass(frozen=True)
class ImportProblem:
    message: str
    row_number: int | None = None
    column: str = ""

    def __str__(self) -> str:
        if self.row_number is None:
            return self.message
        column = f', column "{self.column}"' if self.column else ""
        return f"Row {self.row_number}{column}: {self.message}"


class UnusableFileError(Exception):
    """The file cannot be read as a table of the requested resource."""

    def __init__(self, message: str, row_number: int | None = None, column: str = "") -> None:
        super().__init__(message)
        self.problem = ImportProblem(message, row_number, column)
