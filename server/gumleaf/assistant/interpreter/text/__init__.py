"""Stage 1: turns a request into normalised, correctly spelt tokens."""
