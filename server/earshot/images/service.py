import logging

from earshot.cache import DatabaseCache
from earshot.concurrency import ConcurrencyLimiter
from earshot.fetching.deadline import enforce_deadline
from earshot.fetching.fetcher import Fetcher
from earshot.images.files import get_image_path, read_image_file, write_image_file
from earshot.images.records import get_image_url
from earshot.images.resizing import resize_image
from earshot.process_pool import ProcessPool
from earshot.pruning.schedule import PruningSchedule
from earshot.settings import Settings
from earshot.single_flight import SingleFlight

logger = logging.getLogger(__name__)

MAX_IMAGE_BYTES = 10 * 1024**2
MAX_CONCURRENT_IMAGES = 18
MAX_CONCURRENT_IMAGES_PER_HOST = 8
# A few fixed widths keep the number of files per image small.
CACHED_WIDTHS = (160, 320, 480, 640, 960, 1280, 1920)


def round_up_width(width: int) -> int:
    return next((cached for cached in CACHED_WIDTHS if cached >= width), CACHED_WIDTHS[-1])


class ImageService:
    def __init__(
        self,
        cache: DatabaseCache,
        fetcher: Fetcher,
        process_pool: ProcessPool,
        pruning: PruningSchedule,
        settings: Settings,
    ) -> None:
        self._cache = cache
        self._fetcher = fetcher
        self._directory = settings.image_cache_directory
        self._timeout_seconds = settings.fetch_timeout_seconds
        self._process_pool = process_pool
        self._pruning = pruning
        self._limiter = ConcurrencyLimiter(MAX_CONCURRENT_IMAGES, MAX_CONCURRENT_IMAGES_PER_HOST)
        self._single_flight = SingleFlight[bytes]()

    async def get_image_by_id(self, image_id: str, width: int) -> bytes:
        return await self.get_image_by_url(await get_image_url(self._cache, image_id), width)

    async def get_image_by_url(self, url: str, width: int) -> bytes:
        """Return a WebP image. `url` must come from the server's own data, never from a client."""
        cached_width = round_up_width(width)
        return await self._single_flight.run_operation(
            (url, cached_width), lambda: self._load_image(url, cached_width)
        )

    async def _load_image(self, url: str, width: int) -> bytes:
        path = get_image_path(self._directory, url, width)
        if cached_content := await read_image_file(path):
            return cached_content
        content = await self._fetch_and_resize_image(url, width)
        try:
            await write_image_file(path, content)
        except OSError as error:
            # The file's name would identify the image.
            logger.warning("Writing an image to %s failed: %s", self._directory, error.strerror)
        self._pruning.record_write(len(content))
        return content

    async def _fetch_and_resize_image(self, url: str, width: int) -> bytes:
        async with enforce_deadline(self._timeout_seconds), self._limiter.acquire_slot(url):
            original = await self._fetcher.fetch_resource(
                url, max_bytes=MAX_IMAGE_BYTES, accept="image/webp, image/*"
            )
            return await self._process_pool.run_function(resize_image, original.content, width)
