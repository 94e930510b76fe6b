"""Stage 2: positioned words become rows, cells and typed tokens."""
