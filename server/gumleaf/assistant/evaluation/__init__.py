"""Measures the interpreter against labelled cases. It imports nothing from Django."""
