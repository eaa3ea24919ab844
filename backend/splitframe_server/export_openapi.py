"""Writes `openapi.json`: `python -m splitframe_server.export_openapi`."""

import json
from pathlib import Path

from splitframe_server.api import SplitframeApi

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(SplitframeApi().openapi(), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
