from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import ExpiringRow


class RateLimitCounter(ExpiringRow):
    """A client's requests to one route in the window that ends at `expires_at`."""

    __tablename__ = "rate_limit_counters"
    # Every request writes here, and losing the counters in a crash is harmless.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    client_key: Mapped[str] = mapped_column(primary_key=True)
    route_name: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
