"""Stage 2: replaces names, times, dates and amounts with typed tokens."""
