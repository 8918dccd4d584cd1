"""Per-client rate limits and daily budgets, shared by all instances through PostgreSQL."""
