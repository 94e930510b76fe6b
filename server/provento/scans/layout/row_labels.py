"""The labels at the left of a block of date columns: periods, or the names of a code matrix."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from provento.scans.layout.date_headers import DateHeader
from provento.scans.layout.headers import measure_row_spans
from provento.scans.layout.tokens import PERIOD_KINDS, Kind, Token, group_by_row, select_tokens
from provento.scans.page import Box, Rules, Span


class RowLabels:
    def __init__(self, labels: list[Token], items: list[Token], rules: Rules) -> None:
        self._labels = labels
        self._items = items
        self._rules = rules
        self._lines_by_kinds: dict[tuple[Kind, ...], list[tuple[Span, list[Token]]]] = {}

    def find_headers(self, token: Token, *kinds: Kind) -> list[Token]:
        if kinds not in self._lines_by_kinds:
            self._lines_by_kinds[kinds] = self._measure_lines(kinds)
        lines = self._lines_by_kinds[kinds]
        cell = self._rules.find_cell_y(token.box)
        covered = [line for _, line in lines if cell.contains(line[0].box.y.center)]
        if len(covered) > 1 and self._is_merged_cell(token, cell, covered[0][0]):
            return [label for line in covered for label in line]
        return next((line for span, line in lines if span.contains(token.box.y.center)), [])

    def _measure_lines(self, kinds: tuple[Kind, ...]) -> list[tuple[Span, list[Token]]]:
        lines = group_by_row(select_tokens(self._labels, *kinds))
        boxes = [line[0].box for line in lines]
        if kinds == (Kind.NAME,):
            spans = [self._measure_name_span(box, boxes) for box in boxes]
        else:
            spans = measure_row_spans(boxes, [item.box for item in self._items], self._rules)
        return list(zip(spans, lines, strict=True))

    def _measure_name_span(self, name: Box, names: list[Box]) -> Span:
        """Keep a name to its own row, so that it never takes the codes of an unread name."""
        band = self._rules.find_cell_y(name)
        is_alone = sum(band.contains(other.y.center) for other in names) == 1
        # A name in the middle of a taller band is a cell merged over that physician's rows.
        is_centered = abs(band.center - name.y.center) < 0.3 * name.y.length
        max_line_count = 8 if is_centered else 3.2
        return band if is_alone and band.length < max_line_count * name.y.length else name.y

    def _is_merged_cell(self, token: Token, cell: Span, first_label: Token) -> bool:
        """Tell whether `token` is the one line of a cell that spans several ruled labels."""
        neighbors = [
            item
            for item in self._items
            if cell.contains(item.box.y.center) and item.box.x.overlaps(token.box.x)
        ]
        is_divided = self._rules.find_cell_y(first_label.box).length < 0.75 * cell.length
        is_centered = abs(token.box.y.center - cell.center) < 0.1 * cell.length
        return cell.length < float("inf") and is_divided and is_centered and neighbors == [token]


def restore_missed_labels(
    margins: list[list[Token]], blocks: Sequence[tuple[DateHeader, list[Token]]]
) -> list[list[Token]]:
    """Copy one-letter period labels that OCR missed in a block from a block that has them all."""
    periods = [select_tokens(margin, *PERIOD_KINDS) for margin in margins]
    sequences = [tuple(token.periods for token in labels) for labels in periods]
    if not any(sequences) or any(header.is_matrix for header, _ in blocks):
        return margins
    counts = Counter(sequence for sequence in sequences if sequence)
    model = sequences.index(max(counts, key=lambda sequence: (len(sequence), counts[sequence])))
    restored = []
    for margin, labels, (header, body) in zip(margins, periods, blocks, strict=True):
        distance = header.labels[0].box.y.center - blocks[model][0].labels[0].box.y.center
        copies = {label: Box(label.box.x, label.box.y.shift(distance)) for label in periods[model]}
        is_same_layout = all(
            any(
                original.periods == label.periods and box.y.contains(label.box.y.center)
                for original, box in copies.items()
            )
            for label in labels
        )
        missed = [
            replace(label, box=box, row_index=_find_nearest_row(box, body))
            for label, box in copies.items()
            if is_same_layout and body and all(label.periods != other.periods for other in labels)
        ]
        restored.append(margin + missed)
    return restored


def _find_nearest_row(box: Box, tokens: list[Token]) -> int:
    return min(tokens, key=lambda token: abs(token.box.y.center - box.y.center)).row_index
