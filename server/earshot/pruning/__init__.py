"""Keeps the cache tables and the image directory within their size limits."""
