"""Fits the interpreter's models from its data files. The server only loads the result."""
