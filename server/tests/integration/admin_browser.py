import re

import pyotp


class AdminBrowser:
    """Submits the server's HTML forms over plain HTTP, as they arrive from a TLS proxy."""

    def __init__(self, client, public_url):
        self.client = client
        self.client.headers["Origin"] = public_url

    def open_page(self, path):
        return self._follow_redirect(self.client.get(path))

    def submit_form(self, path, files=None, **fields):
        """Submit the form at path, and return the page that it redirects to."""
        page = self.open_page(path)
        token = re.search(r'name="csrfmiddlewaretoken" value="(\w+)"', page.text)[1]
        response = self.client.post(
            page.url, data={"csrfmiddlewaretoken": token, **fields}, files=files
        )
        assert response.is_redirect, response.text
        return self._follow_redirect(response)

    def enrol_and_sign_in(self, username, password):
        page = self.submit_form("/admin/login/", username=username, password=password)
        self.submit_form(page.url, code=pyotp.TOTP(find_displayed_key(page)).now())

    def add_row(self, model_path, **fields):
        """Return the new row's id."""
        page = self.submit_form(f"/admin/{model_path}/add/", _continue="1", **fields)
        return page.url.path.split("/")[-3]

    def import_file(self, centre_id, path):
        preview = self.submit_form(
            "/admin/sync/fileimport/add/",
            files={"file": (path.name, path.read_bytes())},
            centre=centre_id,
            resource=path.stem,
        )
        self.submit_form(preview.url)

    def _follow_redirect(self, response):
        for cookie in self.client.cookies.jar:
            cookie.secure = False
        if response.is_redirect:
            return self.open_page(response.headers["Location"])
        return response.raise_for_status()


def find_displayed_key(page):
    return re.search("<code>(.+?)</code>", page.text)[1]
