"""Prepare the demo database and serve the API with stand-ins for third parties."""

import argparse
import os
import socket
from ipaddress import IPv4Address

import django
import psutil
import uvicorn
from django.core.management import call_command

from dev.database import create_database_if_absent, drop_database

ALL_INTERFACES = "0.0.0.0"
VIRTUAL_INTERFACE_PREFIXES = ("br", "docker", "tun", "utun", "veth", "virbr", "vmnet")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default=ALL_INTERFACES, help="default: all interfaces")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--reset", action="store_true", help="start again from the demo data")
    parser.add_argument("--no-serve", action="store_true", help="prepare the database and exit")
    parser.add_argument("--drop", action="store_true", help="drop the database and exit")
    return parser.parse_args()


def find_lan_address() -> str:
    """Return the address at which a phone on the same network reaches this machine."""
    addresses = (
        IPv4Address(entry.address)
        for interface, entries in psutil.net_if_addrs().items()
        for entry in entries
        if entry.family == socket.AF_INET and not interface.startswith(VIRTUAL_INTERFACE_PREFIXES)
    )
    return next(
        (
            str(address)
            for address in addresses
            if not (address.is_loopback or address.is_link_local)
        ),
        "localhost",
    )


def main() -> None:
    arguments = parse_arguments()
    public_host = local_host = arguments.host
    if arguments.host == ALL_INTERFACES:
        public_host, local_host = find_lan_address(), "127.0.0.1"
    os.environ.setdefault("PUBLIC_URL", f"http://{public_host}:{arguments.port}")
    os.environ.setdefault(
        "CENTRE_SYSTEM_URL", f"http://{local_host}:{arguments.port}/dev/centre-system"
    )
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    if arguments.drop:
        drop_database()
        return

    create_database_if_absent()
    django.setup()
    call_command("migrate", verbosity=0)
    call_command("load_help_guide", verbosity=0)
    call_command("prepare_demo", reset=arguments.reset)
    if not arguments.no_serve:
        uvicorn.run(
            "dev.asgi:application",
            host=arguments.host,
            port=arguments.port,
            lifespan="off",
            log_level="warning",
            timeout_graceful_shutdown=1,
        )


if __name__ == "__main__":
    main()
