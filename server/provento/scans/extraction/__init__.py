"""Stage 1: an image or PDF becomes pages of positioned words. Only the worker imports this."""
