const BASELINE_CHARACTERS = '0123456789+-−=()abcdefghijklmnoprstuvwxyz, ';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ, ';

/** Returns `text` unchanged unless Unicode has a superscript form of each of its characters. */
export function convertToSuperscript(text: string): string {
  const indices = [...text].map((character) => BASELINE_CHARACTERS.indexOf(character));
  if (indices.includes(-1)) return text;
  return indices.map((index) => SUPERSCRIPT_CHARACTERS.charAt(index)).join('');
}
