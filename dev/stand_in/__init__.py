"""Local stand-ins for every external service that Earshot calls."""
