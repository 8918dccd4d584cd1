"""Liveness and database status."""
