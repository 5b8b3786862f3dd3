from pathlib import Path

from gumleaf.sync.imports.services import import_file

SAMPLE_DIRECTORY = Path(__file__).parent / "files"
CHILD_HEADER = "First name,Last name,Date of birth,Room"
AVA_ROW = "Ava,Thompson,03/02/2025,Possums"


def import_lines(centre, resource_name, *lines):
    return import_file(centre, resource_name, "\n".join(lines).encode())


def import_sample(centre, resource_name):
    return import_file(
        centre, resource_name, (SAMPLE_DIRECTORY / f"{resource_name}.csv").read_bytes()
    )


def list_problems(report):
    return [str(problem) for problem in report.problems]
