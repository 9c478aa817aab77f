"""Event cover artwork on a 360 x 200 canvas. The app draws the same `covers.json`."""

import json
from pathlib import Path
from typing import Any
from uuid import UUID

COVERS: list[dict[str, Any]] = json.loads(Path(__file__).with_suffix(".json").read_bytes())


def get_cover(event_id: UUID) -> dict[str, Any]:
    return COVERS[int(event_id.hex[:8], 16) % len(COVERS)]
