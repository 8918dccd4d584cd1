"""Recognizes a publisher that refuses the server, and might serve the same page to a phone."""

import re
from collections.abc import Mapping

# Firewalls answer a bot with any of these. 202 carries a challenge that needs JavaScript.
REFUSAL_STATUS_CODES = {202, 401, 402, 403, 406, 451}
# Cloudflare, AWS WAF and Vercel mark a challenge with these, under a status such as 405 or 429.
CHALLENGE_HEADERS = ("cf-mitigated", "x-amzn-waf-action", "x-vercel-mitigated")
CHALLENGE_TITLES = (
    "access denied",
    "access to this page has been denied",
    "are you a robot",
    "checking your browser",
    "client challenge",
    "ddos-guard",
    "human verification",
    "just a moment",
    "one moment, please",
    "pardon our interruption",
)
CHALLENGE_TITLE = re.compile(rf"<title[^<>]*>\s*(?:{'|'.join(CHALLENGE_TITLES)})[\s.…?!]*</", re.I)
CHALLENGE_SCRIPT_MARKERS = (
    "_cf_chl_opt",
    "anubis_challenge",
    "captcha-delivery.com",
    "Incapsula incident ID",
    "px-captcha",
)


def is_refusal(status_code: int, headers: Mapping[str, str]) -> bool:
    return status_code in REFUSAL_STATUS_CODES or any(name in headers for name in CHALLENGE_HEADERS)


def has_challenge_markup(html: str) -> bool:
    """An article can have this markup too, so the caller must also find the text missing."""
    return bool(CHALLENGE_TITLE.search(html)) or any(
        marker in html for marker in CHALLENGE_SCRIPT_MARKERS
    )
