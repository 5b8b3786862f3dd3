#!/bin/sh
# Runs a command with the server's virtual environment on PATH, in the current directory.
venv_bin="$(cd "$(dirname "$0")/../server" && pwd)/.venv/bin"

if ! "$venv_bin/python" -c 'import django' 2>/dev/null; then
  echo "The server's Python packages are not installed. Run: poetry -C server install" >&2
  exit 1
fi

PATH="$venv_bin:$PATH" exec "$@"
