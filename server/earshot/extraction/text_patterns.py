"""Patterns that mark boilerplate, matched against lowercase text.

Each file in phrases/ lists one language's regular expressions. All of them apply to every page,
because the language that a page declares is often wrong.
"""

import re
import tomllib
from pathlib import Path

PHRASE_TABLES = [
    tomllib.loads(path.read_text(encoding="utf-8"))
    for path in sorted(Path(__file__).with_name("phrases").glob("*.toml"))
]
WORD_START = r"\b(?=\w)"


def compile_phrases(key: str, prefix: str, suffix: str = "") -> re.Pattern[str]:
    """Match any language's phrase under `key`, between the patterns `prefix` and `suffix`."""
    alternatives = "|".join(phrase for table in PHRASE_TABLES for phrase in table.get(key, []))
    return re.compile(f"{prefix}(?:{alternatives}){suffix}")


# The words that introduce links to other articles: at the start of a block, and as all of it.
RELATED_PREFIX = compile_phrases("related_labels", r"\W*")
RELATED_LABEL = compile_phrases(
    "related_labels",
    r"\W*",
    r"(?: (?:stor|article|post|link|news|content|cover|read|inter)\w*)?\W*$",
)
# The start of a link's text that is a command, an address, a credit or a date.
NON_HEADLINE = compile_phrases("non_headlines", r"^\W*")
# A phrase anywhere in a link's text that makes the link a button.
CALL_TO_ACTION = compile_phrases("calls_to_action", WORD_START)
# The whole text of a block. Bare punctuation matches too.
INTERFACE_LABEL = compile_phrases("interface_labels", r"[\W_]*", r"?\W*$")
# The whole text of an element inside a caption.
CAPTION_LABEL = compile_phrases("caption_labels", "", r"[.,…]*$")
# The start of a caption.
CAPTION_PREFIX = compile_phrases("caption_prefixes", r"\W?")
# A photo credit at the end of a caption.
TRAILING_CREDIT = compile_phrases("trailing_credits", r"(?<!\w)", r".{2,60}$")
# The start of a short line about the article.
METADATA_LINE = compile_phrases("metadata_lines", r"\W*")
# The start of a credit or a taxonomy line, which may be a full sentence.
CREDIT_LINE = compile_phrases("credit_lines", r"\W*?")
# An appeal to the visitor, anywhere in a short paragraph.
SOLICITATION = compile_phrases("solicitations", WORD_START)
PAYWALL_PROMPT = compile_phrases("paywall_prompts", WORD_START)
# Unlike a paywall prompt, this also follows a text that is complete.
SIGN_IN_PROMPT = compile_phrases("sign_in_prompts", WORD_START)
CONSENT_NOTICE = compile_phrases("consent_notices", WORD_START)
# The title of an error page or an interstitial.
ERROR_TITLE = compile_phrases("error_titles", r"\W*")
COPULA = re.compile("(?:is|ist|est|es|è|é|arbeitet) ")
# What follows the author's name in a biography, such as "is a senior writer".
BIOGRAPHY_PREDICATE = compile_phrases(
    "occupations",
    COPULA.pattern + r"(?:(?!not |nicht |suing |to |by )[\w'’-]+ ){0,5}",
    r"\b(?!['’])",
)
# The title of a biography or of a legal notice.
FOOTER_HEADING = compile_phrases("footer_headings", "", r"\W*$")
# The start of a sentence that asks the visitor to buy, to get in touch or to go elsewhere.
INVITATION = compile_phrases(
    "invitations", r"(?:^|[.!?] |^(?:if you|for |to )[^,.]{0,150}, )(?:please )?", r"(?!\w)"
)
DONATION_APPEAL = compile_phrases("donation_appeals", WORD_START)
INGREDIENTS_HEADING = compile_phrases("ingredients_headings", "", r"\b[^.]{0,30}$")
METHOD_HEADING = compile_phrases("method_headings", "", r"\W*$")
