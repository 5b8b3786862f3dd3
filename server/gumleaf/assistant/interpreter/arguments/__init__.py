"""Stage 5: fills in the arguments of each call."""
