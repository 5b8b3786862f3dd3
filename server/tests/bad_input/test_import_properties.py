import csv
import io
import zipfile
from contextlib import suppress

import pytest
import tablib
from hypothesis import given
from hypothesis import strategies as st

from gumleaf.sync.imports.services import import_file
from gumleaf.sync.models import ResourceName
from gumleaf.sync.parsing import YEAR_RANGE, parse_cents, parse_date, parse_time
from gumleaf.sync.resources.registry import RESOURCES
from gumleaf.sync.schemas import RowStatus
from tests.bad_input.fuzzing import configure_fuzzing
from tests.clock import TODAY
from tests.sync.imports import SAMPLE_DIRECTORY, import_sample
from tests.transactions import roll_back_changes

EDGE_CASE_CELLS = [
    *("", "\x00", "-", "yes", "no", "x" * 61, "x" * 3000, "ß" * 60, "=1+1", "\N{TEDDY BEAR}"),
    *("0", "-1", "1e400", "NaN", "9" * 30, "\N{SUPERSCRIPT TWO}", "($999,999.99)"),
    *("31/02/2027", "01/01/1990", "31/12/2099", "03/10/2027", "00:00", "02:30", "23:59", "24:00"),
    *("Possums", "C1", "S1", "Ava Thompson", "Vacant", f"{'a' * 60}@{'b.' * 90}com"),
]
cells = st.sampled_from(EDGE_CASE_CELLS) | st.text(max_size=20)
numeric_texts = st.text("0123456789/:.,-+$()apmtz \N{ARABIC-INDIC DIGIT THREE}", max_size=20)


def read_sample(resource_name):
    return list(csv.reader((SAMPLE_DIRECTORY / f"{resource_name}.csv").read_text().splitlines()))


@st.composite
def generate_csv(draw, resource_name):
    """The sample's header above copies of its row, each with some cells replaced."""
    header, row = read_sample(resource_name)[:2]
    replacements = st.dictionaries(st.integers(0, len(row) - 1), cells, max_size=2)
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    for cells_by_index in draw(st.lists(replacements, min_size=1, max_size=3)):
        writer.writerow([cells_by_index.get(index, cell) for index, cell in enumerate(row)])
    return output.getvalue().encode()


@st.composite
def corrupt_bytes(draw, content):
    index = draw(st.integers(0, len(content)))
    replacement = draw(st.binary(min_size=1, max_size=8) | cells.map(str.encode))
    return content[:index] + replacement + content[index + len(replacement) :]


@st.composite
def corrupt_workbook_part(draw, workbook):
    """A valid ZIP archive in which one XML part is corrupt."""
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(workbook)) as source, zipfile.ZipFile(output, "w") as target:
        corrupt_name = draw(st.sampled_from(source.namelist()))
        for name in source.namelist():
            part = source.read(name)
            target.writestr(name, draw(corrupt_bytes(part)) if name == corrupt_name else part)
    return output.getvalue()


def list_stored_rows():
    return [list(resource.model.objects.order_by("id").values()) for resource in RESOURCES.values()]


@pytest.fixture
def imported_samples(centre, room, other_room):
    for resource_name in ResourceName:
        assert import_sample(centre, resource_name).problems == []


@pytest.mark.parametrize("resource_name", ResourceName.values)
@configure_fuzzing(25)
@given(data=st.data())
def test_file_with_a_problem_changes_nothing(centre, imported_samples, resource_name, data):
    rows_before = list_stored_rows()

    with roll_back_changes():
        report = import_file(centre, resource_name, data.draw(generate_csv(resource_name)))

        assert not report.problems or list_stored_rows() == rows_before


@pytest.mark.parametrize("resource_name", ResourceName.values)
@configure_fuzzing(25)
@given(data=st.data())
def test_second_import_of_a_file_changes_nothing(centre, imported_samples, resource_name, data):
    content = data.draw(generate_csv(resource_name))

    with roll_back_changes():
        import_file(centre, resource_name, content)
        rows_before = list_stored_rows()
        import_file(centre, resource_name, content)

        assert list_stored_rows() == rows_before


@configure_fuzzing(150)
@given(data=st.data())
def test_corrupt_file_is_imported_or_reported(centre, room, other_room, data):
    dataset = tablib.Dataset(*read_sample("children"))
    workbook = dataset.export("xlsx")
    content = data.draw(
        corrupt_bytes(dataset.export("csv").encode())
        | corrupt_bytes(workbook)
        | corrupt_workbook_part(workbook)
    )

    report = import_file(centre, "children", content, dry_run=True)

    assert report.problems or report.counts[RowStatus.CREATED]


@pytest.mark.parametrize("parse", [parse_date, parse_time, parse_cents])
@configure_fuzzing(200)
@given(text=numeric_texts | cells)
def test_parser_returns_a_value_or_raises_value_error(parse, text):
    with suppress(ValueError):
        assert parse(text) is not None


@configure_fuzzing(100)
@given(
    date=st.dates(TODAY.replace(year=YEAR_RANGE[0]), TODAY.replace(year=YEAR_RANGE[-1])),
    date_format=st.sampled_from(["%d/%m/%Y", "%Y-%m-%d", "%d %B %Y", "%a, %d-%b-%Y 00:00:00"]),
)
def test_formatted_date_is_parsed_to_itself(date, date_format):
    assert parse_date(date.strftime(date_format)) == date


@configure_fuzzing(100)
@given(time=st.times(), time_format=st.sampled_from(["%H:%M", "%H:%M:%S", "%I.%M %p", "%H%M"]))
def test_formatted_time_is_parsed_to_its_minute(time, time_format):
    assert parse_time(time.strftime(time_format)) == time.replace(second=0, microsecond=0)


@configure_fuzzing(100)
@given(cents=st.integers(-(10**8), 10**8), template=st.sampled_from(["{:.2f}", "${:,.2f}"]))
def test_formatted_amount_is_parsed_to_its_cents(cents, template):
    assert parse_cents(template.format(cents / 100)) == cents
