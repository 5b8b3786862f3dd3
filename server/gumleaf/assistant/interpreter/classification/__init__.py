"""Stage 4: chooses the tool for a clause."""
