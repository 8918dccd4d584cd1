/**
 * Matches a run of emoji, except an arrow between words. In Hermes's older Unicode data,
 * `Extended_Pictographic` would also match signs such as ♭.
 */
export const EMOJI_PATTERN =
  /(?:(?![#*\d]|↔ ?\w)[\p{Emoji}\u{1f300}-\u{1faff}\u{e0020}-\u{e007f}][\ufe0e\ufe0f]?\u200d?)+/gu;
