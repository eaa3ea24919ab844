"""JSON bodies and WebSocket messages of the public contract."""
