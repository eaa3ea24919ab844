"""Cloud backup and data deletion API for the Splitframe app."""
