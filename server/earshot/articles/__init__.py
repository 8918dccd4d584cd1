"""Fetches pages, extracts their articles and caches the results."""
