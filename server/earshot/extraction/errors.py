"""The failure that extraction reports."""


class NoArticleError(Exception):
    """The page contains no article."""
