/** Prevents a line break inside `text`, such as between a number and its unit. */
export function applyNoBreakSpaces(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
