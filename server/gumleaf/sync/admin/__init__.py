from gumleaf.sync.admin.connections import CentreConnectionAdmin
from gumleaf.sync.admin.imports import FileImportAdmin

__all__ = ["CentreConnectionAdmin", "FileImportAdmin"]
