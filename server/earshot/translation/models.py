from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import ExpiringRow


class CachedTranslation(ExpiringRow):
    __tablename__ = "cached_translations"

    request_digest: Mapped[str] = mapped_column(primary_key=True)
    html: Mapped[str]
