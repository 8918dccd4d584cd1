export function applyReplacements(text: string, replacements: [RegExp, string][]): string {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}
