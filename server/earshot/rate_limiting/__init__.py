"""The per-client rate limit, shared by all instances through PostgreSQL."""
