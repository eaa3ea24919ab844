"""Application logic. Each service opens its own short database transactions."""
