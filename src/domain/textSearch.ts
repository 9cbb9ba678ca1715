/** Lookups and searches ignore case and surrounding spaces. */
export function normalizeText(text: string): string {
  return text.trim().toLowerCase();
}

export function splitSearchWords(searchText: string): string[] {
  return normalizeText(searchText).split(/\s+/);
}

/** `words` comes from `splitSearchWords`. */
export function containsEveryWord(text: string, words: string[]): boolean {
  const normalizedText = normalizeText(text);
  return words.every(word => normalizedText.includes(word));
}
