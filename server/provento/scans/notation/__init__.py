"""How Brazilian schedules write dates, hours, amounts and names. Patterns match folded text."""
