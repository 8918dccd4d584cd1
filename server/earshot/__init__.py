"""The Earshot server."""
