import pytest
from django.contrib.auth.models import Permission
from django.core.files.uploadedfile import SimpleUploadedFile

from gumleaf.families.models import Child
from gumleaf.sync.models import FileImport
from gumleaf.sync.tasks import UNAPPLIED_RETENTION, purge_unapplied_imports
from tests.factories import UserFactory
from tests.sync.imports import AVA_ROW, CHILD_HEADER

pytestmark = pytest.mark.usefixtures("room")


def upload_children(client, centre, row=AVA_ROW):
    file = SimpleUploadedFile("children.csv", f"{CHILD_HEADER}\n{row}".encode())
    return client.post(
        "/admin/sync/fileimport/add/", {"centre": centre.id, "resource": "children", "file": file}
    )


def test_preview_shows_the_counts_and_saves_nothing(admin_client, centre):
    preview = admin_client.get(upload_children(admin_client, centre).url)

    assert "1 created" in preview.text
    assert not Child.objects.exists()


def test_confirming_the_preview_imports_the_file(admin_client, centre):
    admin_client.post(upload_children(admin_client, centre).url)

    assert Child.objects.get().first_name == "Ava"


def test_applied_file_is_not_kept(admin_client, centre):
    admin_client.post(upload_children(admin_client, centre).url)

    assert FileImport.objects.get().content == b""


def test_preview_escapes_the_cell_in_an_error(admin_client, centre):
    preview = admin_client.get(upload_children(admin_client, centre, "Ava,Lee,3/2/2025,<b>").url)

    assert "No room is called &quot;&lt;b&gt;&quot;" in preview.text


def test_import_needs_the_permissions_of_its_resource(client, centre):
    user = UserFactory(is_staff=True)
    user.user_permissions.add(Permission.objects.get(codename="add_fileimport"))
    client.force_login(user)

    assert upload_children(client, centre).status_code == 403


def test_template_can_be_downloaded(admin_client):
    response = admin_client.get("/admin/sync/fileimport/templates/children.csv")

    assert response.text.startswith(f"ID,{CHILD_HEADER}")


def test_abandoned_upload_is_purged(admin_client, centre, clock):
    assert upload_children(admin_client, centre).status_code == 302
    clock.shift(UNAPPLIED_RETENTION * 2)

    purge_unapplied_imports()

    assert not FileImport.objects.exists()
