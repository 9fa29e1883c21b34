"""Values as people type them. The app's tests read the same file."""

import json
from pathlib import Path

INPUT_CASES = json.loads((Path(__file__).parents[3] / "fixtures/input-cases.json").read_bytes())
