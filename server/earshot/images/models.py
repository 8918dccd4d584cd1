from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import ExpiringRow


class ImageRecord(ExpiringRow):
    """An image URL that the server found in an article and therefore agrees to fetch."""

    __tablename__ = "image_records"

    id: Mapped[str] = mapped_column(primary_key=True)
    url: Mapped[str]
