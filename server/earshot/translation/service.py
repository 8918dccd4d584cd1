from datetime import timedelta

from earshot.cache import DatabaseCache
from earshot.digests import compute_digest
from earshot.extraction import sanitize_html
from earshot.process_pool import ProcessPool
from earshot.rate_limiting.limiter import Limit, RateLimiter
from earshot.settings import Settings
from earshot.single_flight import SingleFlight
from earshot.translation.engine import TranslationEngine
from earshot.translation.languages import get_engine_code
from earshot.translation.models import CachedTranslation

CACHE_LIFETIME = timedelta(days=7)


class TranslationService:
    def __init__(
        self,
        engine: TranslationEngine,
        cache: DatabaseCache,
        process_pool: ProcessPool,
        rate_limiter: RateLimiter,
        settings: Settings,
    ) -> None:
        self._engine = engine
        self._cache = cache
        self._process_pool = process_pool
        self._rate_limiter = rate_limiter
        max_characters = settings.translation_characters_per_day
        self._budget = Limit("translation", max_characters, timedelta(days=1))
        self._single_flight = SingleFlight[str]()

    async def get_translation(self, html: str, source: str | None, target: str) -> str:
        source_code = get_engine_code(source) if source else "auto"
        target_code = get_engine_code(target)
        request_digest = compute_digest(f"{source_code} {target_code} {html}")
        # A cached translation is charged too, since a free one would reveal that it is cached.
        async with self._rate_limiter.charge_budget(self._budget, len(html)):
            return await self._single_flight.run_operation(
                request_digest,
                lambda: self._load_translation(request_digest, html, source_code, target_code),
            )

    async def _load_translation(
        self, request_digest: str, html: str, source_code: str, target_code: str
    ) -> str:
        if cached_translation := await self._cache.find_row(CachedTranslation, request_digest):
            return cached_translation.html
        translated_html = await self._translate_html(html, source_code, target_code)
        row = {"request_digest": request_digest, "html": translated_html}
        await self._cache.upsert_rows(CachedTranslation, [row], CACHE_LIFETIME)
        return translated_html

    async def _translate_html(self, html: str, source_code: str, target_code: str) -> str:
        # The engine would turn comments into text and translate the code in `pre`.
        source_html = await self._process_pool.run_function(sanitize_html, html)
        if not source_html.strip():
            return ""
        source_html = source_html.replace("<pre>", '<pre translate="no">')
        translated_html = await self._engine.translate_html(source_html, source_code, target_code)
        return await self._process_pool.run_function(sanitize_html, translated_html)
