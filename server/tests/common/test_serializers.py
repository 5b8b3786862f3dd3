import datetime as dt
from dataclasses import is_dataclass
from importlib import import_module
from pkgutil import walk_packages
from typing import get_args

import gumleaf
from gumleaf.actions.schemas.arguments import LocalTime
from gumleaf.common.schemas import TimeOfDay
from gumleaf.common.serializers import serialize_schema


def test_local_time_has_no_seconds():
    assert serialize_schema(LocalTime(time=dt.time(8, 15)))["time"] == "08:15"


def test_schemas_declare_times_as_time_of_day():
    modules = [
        import_module(module.name)
        for module in walk_packages(gumleaf.__path__, "gumleaf.")
        if ".schemas" in module.name
    ]
    plain_time_fields = [
        f"{schema.__name__}.{name}"
        for module in modules
        for schema in vars(module).values()
        if isinstance(schema, type) and is_dataclass(schema)
        for name, annotation in schema.__annotations__.items()
        if dt.time in (annotation, *get_args(annotation)) and annotation != TimeOfDay
    ]

    assert plain_time_fields == []
