"""Summaries from a model provider, with a key that the user supplies on each call."""
