"""Identifies the data that the stored models were fitted from."""

import hashlib

from gumleaf.assistant.interpreter.vocabulary import DATA_DIRECTORY, FITTED_DIRECTORY
from gumleaf.assistant.training.examples import EXAMPLE_DIRECTORY

CHECKSUM_PATH = FITTED_DIRECTORY / "inputs.sha256"
VOCABULARY_FILES = (
    "concept_groups.yaml",
    "concepts.yaml",
    "cues.yaml",
    "replacements.yaml",
    "word_classes.yaml",
)


def compute_input_checksum() -> str:
    paths = [DATA_DIRECTORY / name for name in VOCABULARY_FILES] + sorted(
        EXAMPLE_DIRECTORY.glob("*.txt")
    )
    content = "".join(path.read_text(encoding="utf-8") for path in paths)
    return hashlib.sha256(content.encode()).hexdigest()
