"""Temporary databases, server processes and an API client for the tests and benchmarks."""
