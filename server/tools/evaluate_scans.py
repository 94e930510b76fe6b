"""Reads each schedule in a corpus with the production reader, and writes its proposed shifts."""

import argparse
import json
import sys
import time
from datetime import date
from pathlib import Path
from statistics import median

from provento.scans.failures import UnreadableFileError
from provento.scans.reader import ScheduleReader
from provento.scans.schemas import ProposedShift
from provento.scans.shifts.proposals import propose_shifts

SCHEDULE_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp", ".pdf")


def read_proposals(reader: ScheduleReader, path: Path) -> list[ProposedShift]:
    request = json.loads(path.with_suffix(".json").read_text(encoding="utf-8"))
    reference_date = date.fromisoformat(request["referenceDate"])
    try:
        assignments = reader.read_schedule(path.read_bytes(), reference_date)
    except UnreadableFileError as error:
        print(f"{path.name}: {error.code}", file=sys.stderr)
        return []
    return propose_shifts(assignments, request["displayName"])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "corpus_directory",
        type=Path,
        help="schedules, each with a sibling JSON file that has displayName and referenceDate",
    )
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    files = sorted(arguments.corpus_directory.glob("*"))
    paths = [path for path in files if path.suffix.lower() in SCHEDULE_SUFFIXES]
    if not paths:
        parser.error(f"corpus_directory={arguments.corpus_directory} holds no image or PDF")
    arguments.output_directory.mkdir(parents=True, exist_ok=True)

    reader = ScheduleReader()
    durations = []
    for path in paths:
        start_time = time.perf_counter()
        proposals = read_proposals(reader, path)
        durations.append(time.perf_counter() - start_time)
        records = [proposal.model_dump(mode="json", by_alias=True) for proposal in proposals]
        output_path = arguments.output_directory / f"{path.stem}.json"
        output_path.write_text(json.dumps(records, indent=1), encoding="utf-8")
        print(f"{path.name}: {len(proposals)} proposals in {durations[-1]:.1f} s", flush=True)
    print(f"{len(paths)} files: median {median(durations):.1f} s, maximum {max(durations):.1f} s")


if __name__ == "__main__":
    main()
