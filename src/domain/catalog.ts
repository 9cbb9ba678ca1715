import type { CatalogPart } from '../api/schema';
import { containsEveryWord, splitSearchWords } from './textSearch';

/** Returns the active parts whose name or part number contains every word of `text`. */
export function searchCatalog(parts: CatalogPart[], text: string): CatalogPart[] {
  const words = splitSearchWords(text);
  return parts.filter(
    part => !part.isArchived && containsEveryWord(`${part.name} ${part.partNumber}`, words),
  );
}

/** A barcode match takes precedence over a part number match. */
export function findPartByCode(parts: CatalogPart[], code: string): CatalogPart | undefined {
  const key = code.trim().toLowerCase();
  if (key === '') {
    return undefined;
  }
  const activeParts = parts.filter(part => !part.isArchived);
  return (
    activeParts.find(part => part.barcode.toLowerCase() === key) ??
    activeParts.find(part => part.partNumber.toLowerCase() === key)
  );
}
