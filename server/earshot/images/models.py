from sqlalchemy.orm import Mapped, mapped_column

from earshot.database import ExpiringRow


class ImageRecord(ExpiringRow):
    """An image URL from an extracted article, which `GET /images` may fetch."""

    __tablename__ = "image_records"

    id: Mapped[str] = mapped_column(primary_key=True)
    url: Mapped[str]
