import datetime as dt
import io

import openpyxl
import pytest

from gumleaf.families.models import Child
from gumleaf.sync.imports.columns import build_template
from gumleaf.sync.imports.services import import_file
from gumleaf.sync.imports.tables import MAX_FILE_BYTES, MAX_ROW_COUNT
from gumleaf.sync.models import ResourceName
from tests.sync.imports import AVA_ROW, CHILD_HEADER, import_lines, list_problems

pytestmark = pytest.mark.usefixtures("room")

CLEAN_FILE = f"{CHILD_HEADER}\n{AVA_ROW}\n"
EXPECTED_CHILDREN = [("Ava", "Thompson", dt.date(2025, 2, 3), "Possums")]
SAVED_FORMS = {
    "byte-order mark": f"\ufeff{CLEAN_FILE}",
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "CRLF": CLEAN_FILE.replace("\n", "\r\n"),
    "title": f"Enrolments, February\n\n{CLEAN_FILE}",
    "empty rows": f"{CHILD_HEADER}\n\n,,,\n{AVA_ROW}\n,,,\n",
    "extra column": f"CRN,{CHILD_HEADER}\n123,{AVA_ROW}",
    "header case and spacing": f" FIRST  NAME ,lastname,Date Of Birth (d/m/y),room\n{AVA_ROW}",
    "aliases": f"Child_First_Name,Surname,DOB,Room_Name\n{AVA_ROW}",
    "total row": f"{CLEAN_FILE}Total:,1\n",
    "invisible characters": CLEAN_FILE.replace("Ava", "\u200bAva\x07\u00a0"),
    "repeated header": f"{CLEAN_FILE}{CHILD_HEADER}\n",
}


def list_children():
    return list(Child.objects.values_list("first_name", "last_name", "date_of_birth", "room__name"))


def build_workbook(*rows):
    workbook, content = openpyxl.Workbook(), io.BytesIO()
    for row in rows:
        workbook.active.append(row)
    workbook.save(content)
    return content.getvalue()


@pytest.mark.parametrize("text", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_gives_the_same_child_as_a_clean_file(centre, text):
    import_lines(centre, "children", text)

    assert list_children() == EXPECTED_CHILDREN


def test_workbook_with_a_title_and_date_cells_is_imported(centre):
    content = build_workbook(["Enrolments"], [], CHILD_HEADER.split(","), EXPECTED_CHILDREN[0])

    import_file(centre, "children", content)

    assert list_children() == EXPECTED_CHILDREN


def test_ignored_columns_are_listed(centre):
    report = import_lines(centre, "children", f"{CHILD_HEADER},Medicare number", f"{AVA_ROW},1")

    assert report.ignored_columns == ["Medicare number"]


def test_unknown_medical_column_is_refused(centre):
    report = import_lines(centre, "children", f"{CHILD_HEADER},Medication", f"{AVA_ROW},Ventolin")

    assert 'column "Medication": Health and collection details' in list_problems(report)[0]


def test_error_names_the_row_the_column_and_the_cause(centre):
    report = import_lines(
        centre, "children", "Title", "", "First name,Surname,DOB,Room", "Ava,Lee,02/13/2025,Possums"
    )

    assert list_problems(report)[0].startswith(
        'Row 4, column "DOB": "02/13/2025" has the month first.'
    )


def test_one_invalid_row_imports_nothing(centre):
    import_lines(centre, "children", CHILD_HEADER, AVA_ROW, "Noah,Williams,30/03/2025,Wombats")

    assert list_children() == []


UNUSABLE_FILES = {
    "CSV UTF-8": CLEAN_FILE.replace("Ava", "Zoë").encode("cp1252"),
    "over 10 MB": b"x" * (MAX_FILE_BYTES + 1),
    "more than 50,000 rows": (CLEAN_FILE + "x\n" * MAX_ROW_COUNT).encode(),
    "is empty": b"\n\n",
    "no rows below": CHILD_HEADER.encode(),
    'no column for "Date of birth" and "Room"': b"First name,Last name\nAva,Thompson",
    "means the same": f"{CHILD_HEADER},Birthday\n{AVA_ROW},04/02/2025".encode(),
    "more cells than the header": f"{CHILD_HEADER},Allergies\n{AVA_ROW},Egg, nuts".encode(),
    "quotation marks": f'{CHILD_HEADER}\n"{AVA_ROW}\n{AVA_ROW}'.encode(),
    "readable .xlsx": build_workbook(["Truncated"])[:200],
}


@pytest.mark.parametrize("cause", UNUSABLE_FILES)
def test_unusable_file_is_refused_with_its_cause(centre, cause):
    [problem] = list_problems(import_file(centre, "children", UNUSABLE_FILES[cause]))

    assert cause in problem


@pytest.mark.parametrize("resource_name", ResourceName.values)
def test_template_lacks_only_rows(centre, resource_name):
    report = import_lines(centre, resource_name, build_template(resource_name))

    assert list_problems(report) == ["The file has no rows below its header."]
