"""Stage 3: tokens become the shifts of everyone on the schedule, then the user's."""
