# Tags whose LibreTranslate code is not their primary subtag.
ENGINE_CODE_BY_TAG = {
    "no": "nb",
    "pt-br": "pt-BR",
    "zh": "zh-Hans",
    "zh-hant": "zh-Hant",
    "zh-hk": "zh-Hant",
    "zh-tw": "zh-Hant",
}


def get_engine_code(language_tag: str) -> str:
    """Map a BCP 47 tag such as `de-AT` or `zh-Hant-TW` to LibreTranslate's language code."""
    subtags = language_tag.lower().replace("_", "-").split("-")
    primary_code = ENGINE_CODE_BY_TAG.get(subtags[0], subtags[0])
    return ENGINE_CODE_BY_TAG.get("-".join(subtags[:2]), primary_code)
