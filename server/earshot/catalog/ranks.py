"""The scale of `CatalogRecord.rank`. The starter catalog occupies 40 to 100."""

MAX_PODCAST_INDEX_RANK = 29
DEFAULT_OPML_RANK = 30
# Entries of at least this rank precede even those of the requested country.
FEATURED_RANK = 1000
