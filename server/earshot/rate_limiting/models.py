from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import ExpiringRow


class RateLimitCounter(ExpiringRow):
    """What a client has used of one limit in the window that ends at `expires_at`."""

    __tablename__ = "rate_limit_counters"
    # Every request writes here, and losing the counters in a crash is harmless.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    client_digest: Mapped[str] = mapped_column(primary_key=True)
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    used_count: Mapped[int] = mapped_column(BigInteger)
