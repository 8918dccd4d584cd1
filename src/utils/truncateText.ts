export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Removes a cut word or, in text without spaces, a cut surrogate pair.
  return `${text.slice(0, maxLength).replace(/\s\S{0,20}$|[\ud800-\udbff]$/, '')}…`;
}
