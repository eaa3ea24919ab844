from typing import Literal

from splitframe_server.schemas.base import Schema


class Health(Schema):
    status: Literal["ok"]
