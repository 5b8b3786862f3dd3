import pytest

from gumleaf.help_guide.models import HelpArticle

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("text", "unexpected_html"),
    [
        ("<script>alert(1)</script>", "<script>"),
        ("See <img src=x onerror=alert(1)>", "<img src=x"),
        ("[link](javascript:alert(1))", 'href="javascript'),
    ],
)
def test_article_text_cannot_add_html(client, text, unexpected_html):
    HelpArticle.objects.create(slug="example", title=text, category=text, body=text)

    page = client.get("/guide/example").text

    assert "alert(1)" in page
    assert unexpected_html not in page


def test_index_links_to_each_article(client):
    HelpArticle.objects.create(slug="example", title="Example", body="Text.")

    assert 'href="/guide/example"' in client.get("/guide").text


def test_link_to_a_deleted_article_opens_the_index(client):
    assert client.get("/guide/deleted").url == "/guide"
