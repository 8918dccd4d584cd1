"""Online translation through a LibreTranslate-compatible engine."""
