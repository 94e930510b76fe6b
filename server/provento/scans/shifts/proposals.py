"""Selects the user's shifts among a schedule's assignments."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date

from provento.scans.notation.hours import Hours, merge_hours
from provento.scans.schemas import ProposedShift
from provento.scans.shifts.assignment import Assignment
from provento.scans.shifts.names import Name, match_names, split_name
from provento.schemas import MAX_AMOUNT_CENTS, MAX_NAME_LENGTH

MAX_CANDIDATE_COUNT = 200


def propose_shifts(assignments: Sequence[Assignment], user_name: str) -> list[ProposedShift]:
    """Return the shifts of `user_name` in order, with the adjacent periods of a day merged."""
    spellings = match_names(user_name, (item.name for item in assignments if item.name))
    # Shifts without a name are the user's only on a schedule that never names the user.
    names: set[str | None] = {*spellings} or {None}
    groups: dict[tuple[date, str], list[Assignment]] = defaultdict(list)
    for assignment in dict.fromkeys(assignments):
        if assignment.name in names:
            groups[assignment.date, assignment.source_text].append(assignment)
    proposals = [proposal for group in groups.values() for proposal in _merge_day(group)]
    return sorted(proposals, key=lambda proposal: (proposal.date, proposal.start or ""))


def list_candidate_names(assignments: Sequence[Assignment]) -> list[str]:
    """Return each name on the schedule once, in its most frequent spelling, alphabetically."""
    counts = Counter(assignment.name for assignment in assignments if assignment.name)
    spellings: dict[Name, str] = {}
    for text, _ in counts.most_common(MAX_CANDIDATE_COUNT):
        if len(text) <= MAX_NAME_LENGTH:
            spellings.setdefault(split_name(text), text)
    return [spellings[name] for name in sorted(spellings) if name]


def _merge_day(group: list[Assignment]) -> list[ProposedShift]:
    periods = merge_hours(assignment.hours for assignment in group if assignment.hours)
    if not periods:
        return [_build_proposal(group[:1], None)]
    remaining, proposals = group, []
    for period in periods:
        parts = [item for item in remaining if item.hours and item.hours.end <= period.end]
        remaining = [item for item in remaining if item not in parts]
        proposals.append(_build_proposal(parts, period))
    return proposals


def _build_proposal(parts: list[Assignment], hours: Hours | None) -> ProposedShift:
    values = [part.value_cents for part in parts if part.value_cents]
    # The value of only some of the merged periods would understate the shift.
    has_value = len(values) == len(parts) and sum(values) <= MAX_AMOUNT_CENTS
    return ProposedShift(
        date=parts[0].date,
        start=_format_time(hours.start) if hours else None,
        end=_format_time(hours.end) if hours else None,
        source_text=parts[0].source_text[:MAX_NAME_LENGTH],
        value_cents=sum(values) if has_value else None,
    )


def _format_time(minutes: int) -> str:
    return f"{minutes // 60 % 24:02}:{minutes % 60:02}"
