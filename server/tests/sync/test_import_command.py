import pytest
from django.core.management import CommandError, call_command

from gumleaf.families.models import Child
from tests.sync.imports import SAMPLE_DIRECTORY

CHILDREN_FILE = SAMPLE_DIRECTORY / "children.csv"


def run_import(*options, path=CHILDREN_FILE, centre_name="Banksia Street"):
    call_command("import_records", "children", path, "--centre", centre_name, *options)


def test_command_prints_the_counts(room, other_room, capsys):
    run_import()

    assert "Imported children: 3 created" in capsys.readouterr().out


def test_dry_run_saves_nothing(room, other_room):
    run_import("--dry-run")

    assert not Child.objects.exists()


def test_invalid_row_fails_the_command_and_is_listed(room, capsys):
    with pytest.raises(CommandError, match="Nothing was imported: 1 error"):
        run_import()

    assert 'Row 4, column "Room": No room is called "Koalas"' in capsys.readouterr().err


def test_unknown_centre_lists_the_known_ones(centre):
    with pytest.raises(CommandError, match="The centres are Banksia Street"):
        run_import(centre_name="Wattle Road")


def test_missing_file_is_reported(centre, tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        run_import(path=tmp_path / "missing.csv")
