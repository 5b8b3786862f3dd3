import pytest

from gumleaf.help_guide.services import BUNDLED_GUIDE_DIRECTORY, load_guide


@pytest.fixture
def bundled_guide(db):
    load_guide(BUNDLED_GUIDE_DIRECTORY)
