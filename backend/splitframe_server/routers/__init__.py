"""Endpoints. Each one parses a request and calls a service."""
