"""The key of keyed digests. A migration generates it, so all workers share it with no setting."""

from sqlalchemy import select
from sqlalchemy.orm import Mapped, mapped_column

from earshot.autocommit import AutocommitDatabase
from earshot.database import Base


class SecretKeyRecord(Base):
    __tablename__ = "secret_keys"

    value: Mapped[bytes] = mapped_column(primary_key=True)


class SecretKeyStore:
    """Reads the key on first use, because the server also starts while PostgreSQL is down."""

    def __init__(self, database: AutocommitDatabase) -> None:
        self._database = database
        self._key = b""

    async def get_key(self) -> bytes:
        if not self._key:
            result = await self._database.execute_statement(select(SecretKeyRecord.value))
            self._key = result.scalar_one()
        return self._key
