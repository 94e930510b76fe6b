"""Which header or label a token falls under, with or without table rules."""

from collections.abc import Sequence
from itertools import pairwise
from statistics import median

from provento.scans.page import Box, Rules, Span

# In line heights: how far from a label's center a line still counts as level with it.
LEVEL_TOLERANCE = 0.4


def measure_row_spans(labels: Sequence[Box], items: Sequence[Box], rules: Rules) -> list[Span]:
    """Return the vertical span that each of `labels` (top to bottom) governs among `items`.

    A label alone between two rules governs that band. Otherwise it is either at the top of its
    lines, as a heading is, or centered on them, as a merged cell is.
    """
    if not labels:
        return []
    centers = [label.y.center for label in labels]
    height = median(box.y.length for box in (items or labels))
    # Text above the first label that reaches into its column is a title, not one of its lines.
    titles = [
        item.y
        for item in items
        if item.y.center < labels[0].y.start and item.x.start < labels[0].x.end
    ]
    lines = sorted(
        item.y.center for item in items if not any(t.contains(item.y.center) for t in titles)
    )
    bands = [rules.find_cell_y(label) for label in labels]
    is_ruled = [
        band.length < float("inf")
        and sum(map(band.contains, centers)) == 1
        and any(map(band.contains, lines))
        for band in bands
    ]
    if _is_centered(centers, lines, height):
        spans = _measure_centered_spans(centers, lines, height)
    else:
        spans = _measure_heading_spans(centers, lines, height)
    # A band of one line may be the only labelled line of an unmerged group, so it is no limit.
    is_merged = any(
        ruled and max(inner) - min(inner) > height / 2
        for ruled, band, center in zip(is_ruled, bands, centers, strict=True)
        for inner in [[center, *(line for line in lines if band.contains(line))]]
    )
    if not is_merged:
        return spans
    return [b if ruled else s for ruled, b, s in zip(is_ruled, bands, spans, strict=True)]


def find_column_indexes(item: Box, headers: Sequence[Box], rules: Rules) -> list[int]:
    """Return the indexes of the `headers` above `item`; several if its cell is merged over them."""
    cell = rules.find_cell_x(item)
    inside = [index for index, header in enumerate(headers) if cell.contains(header.x.center)]
    if cell.length < float("inf") and len(inside) > 1:
        is_divided = rules.find_cell_x(headers[inside[0]]).end < headers[inside[-1]].x.center
        if is_divided and abs(item.x.center - cell.center) < 0.05 * cell.length:
            return inside

    header_cells = [rules.find_cell_x(header) for header in headers]
    above = [index for index, span in enumerate(header_cells) if span.contains(item.x.center)]
    return sorted(above, key=lambda index: abs(headers[index].x.center - item.x.center))[:1]


def _is_centered(centers: list[float], lines: list[float], height: float) -> bool:
    tolerance = LEVEL_TOLERANCE * height
    reach = (centers[1] - centers[0]) / 2 if len(centers) > 1 else float("inf")
    if any(0.7 * tolerance < centers[0] - line < reach for line in lines):
        return True
    return any(
        upper + tolerance / 2 < center < lower - tolerance / 2 and lower - upper < 1.4 * height
        for upper, lower in pairwise(lines)
        if lower - upper > tolerance
        for center in centers
    )


def _measure_centered_spans(centers: list[float], lines: list[float], height: float) -> list[Span]:
    if len(centers) == 1:
        return [Span(float("-inf"), float("inf"))]
    cuts = [_find_cut(upper, lower, lines, height) for upper, lower in pairwise(centers)]
    edges = [2 * centers[0] - cuts[0], *cuts, 2 * centers[-1] - cuts[-1]]
    return [Span(*pair) for pair in pairwise(edges)]


def _find_cut(upper: float, lower: float, lines: list[float], height: float) -> float:
    """Divide two groups at a gap that is clearly the widest, or else halfway between labels."""
    between = [upper, *(line for line in lines if upper < line < lower), lower]
    gaps = sorted((Span(*pair) for pair in pairwise(between)), key=lambda gap: -gap.length)
    if len(gaps) > 1 and gaps[0].length - gaps[1].length > 0.3 * height:
        return gaps[0].center
    return (upper + lower) / 2


def _measure_heading_spans(centers: list[float], lines: list[float], height: float) -> list[Span]:
    tolerance = LEVEL_TOLERANCE * height
    if len(centers) == 1:
        return [Span(centers[0] - tolerance, float("inf"))]
    spans = [Span(upper - tolerance, lower - tolerance) for upper, lower in pairwise(centers)]
    # Nothing closes the last group, so the depth of the others keeps a footer out of it.
    depths = [
        max((line - span.start - tolerance for line in lines if span.contains(line)), default=0)
        for span in spans
    ]
    depth = 2 * median(depths) + tolerance
    return [*spans, Span(centers[-1] - tolerance, centers[-1] + depth)]
