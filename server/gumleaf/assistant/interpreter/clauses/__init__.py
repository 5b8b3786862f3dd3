"""Stage 3: divides the tokens into one clause for each request."""
