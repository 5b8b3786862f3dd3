"""Marks what tokens mean: concepts, negation and intention, exclusions and self-corrections."""
