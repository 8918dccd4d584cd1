"""The failures that extraction reports."""


class NoArticleError(Exception):
    """The page contains no article."""


class InterstitialError(NoArticleError):
    """The page contains no article, and sends a browser on to `target_url`."""

    def __init__(self, target_url: str) -> None:
        super().__init__(target_url)
        self.target_url = target_url

    def __str__(self) -> str:
        return f"The page only redirects to target_url={self.target_url!r}"
