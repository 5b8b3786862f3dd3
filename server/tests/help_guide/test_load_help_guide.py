import pytest
from django.core.management import CommandError, call_command

from gumleaf.help_guide.models import HelpArticle

pytestmark = pytest.mark.django_db


def test_title_comes_from_the_first_heading(tmp_path):
    (tmp_path / "Kiosk PIN.md").write_bytes(b"\xef\xbb\xbf# Kiosk PINs\r\n\r\nOpen Families.\r\n")

    call_command("load_help_guide", tmp_path)

    values = HelpArticle.objects.values_list("slug", "title", "body").get()
    assert values == ("kiosk-pin", "Kiosk PINs", "Open Families.")


def test_front_matter_sets_the_category(tmp_path):
    (tmp_path / "kiosk.md").write_text("---\ntitle: Kiosk\ncategory: Foyer\n---\nOpen Families.")

    call_command("load_help_guide", tmp_path)

    assert HelpArticle.objects.get().category == "Foyer"


def test_loading_again_updates_the_article(tmp_path):
    for body in ("First version.", "Second version."):
        (tmp_path / "kiosk.md").write_text(f"# Kiosk\n{body}")
        call_command("load_help_guide", tmp_path)

    assert HelpArticle.objects.get().body == "Second version."


def test_replace_deletes_other_articles(tmp_path, bundled_guide):
    (tmp_path / "kiosk.md").write_text("# Kiosk\nOpen Families.")

    call_command("load_help_guide", tmp_path, "--replace")

    assert HelpArticle.objects.get().slug == "kiosk"


@pytest.mark.parametrize(
    "content", [b"No title.", b"---\n- a list\n---\nText.", b"---\ntitle: [\n---\nText.", b"\xff"]
)
def test_invalid_file_is_named_and_nothing_is_loaded(tmp_path, content):
    (tmp_path / "a-valid.md").write_text("# Valid\nText.")
    (tmp_path / "invalid.md").write_bytes(content)

    with pytest.raises(CommandError, match=r"invalid\.md"):
        call_command("load_help_guide", tmp_path)

    assert not HelpArticle.objects.exists()


def test_directory_without_articles_is_refused(tmp_path):
    with pytest.raises(CommandError, match=r"no \.md file"):
        call_command("load_help_guide", tmp_path, "--replace")
