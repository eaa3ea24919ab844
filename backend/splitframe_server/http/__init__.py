"""HTTP protocol code that the routers share."""
