import type { Machine } from '../api/schema';
import { memoizeByIdentity } from './memoizeByIdentity';
import { normalizeText, splitSearchWords } from './textSearch';

interface SearchEntry {
  machine: Machine;
  unitNumber: string;
  serial: string;
  /** Every searchable field, beginning with the unit number. */
  text: string;
}

// A keystroke scans every machine. The index lasts as long as its list, and a new list reuses the
// entries of the machines that did not change.
const getSearchEntry = memoizeByIdentity(buildSearchEntry);
const getSearchIndex = memoizeByIdentity((machines: Machine[]) => machines.map(getSearchEntry));

/** Returns the machine with that unit number, or else every machine with that serial. */
export function lookUpMachines(machines: Machine[], text: string): Machine[] {
  const key = normalizeText(text);
  if (key === '') {
    return [];
  }
  const matches = getSearchIndex(machines).filter(
    entry => entry.unitNumber === key || entry.serial === key,
  );
  const unitNumberMatch = matches.find(entry => entry.unitNumber === key);
  return unitNumberMatch ? [unitNumberMatch.machine] : matches.map(entry => entry.machine);
}

/**
 * Returns the machines that contain every word of `text`. Those whose unit number contains the first
 * word come first, and each group keeps its given order.
 */
export function searchMachines(machines: Machine[], text: string): Machine[] {
  const [firstWord, ...otherWords] = splitSearchWords(text);
  let entries = getSearchIndex(machines);
  if (firstWord === '') {
    return machines;
  }
  for (const word of otherWords) {
    entries = entries.filter(entry => entry.text.includes(word));
  }
  const unitNumberMatches: Machine[] = [];
  const otherMatches: Machine[] = [];
  entries.forEach(entry => {
    const matchIndex = entry.text.indexOf(firstWord);
    if (matchIndex >= 0) {
      (matchIndex < entry.unitNumber.length ? unitNumberMatches : otherMatches).push(entry.machine);
    }
  });
  return unitNumberMatches.concat(otherMatches);
}

/** Returns the matching machines that can get a new call. */
export function suggestMachines(machines: Machine[], text: string): Machine[] {
  return searchMachines(machines, text).filter(machine => machine.status !== 'retired');
}

function buildSearchEntry(machine: Machine): SearchEntry {
  const { unitNumber, serial, make, model, description } = machine;
  return {
    machine,
    unitNumber: normalizeText(unitNumber),
    serial: normalizeText(serial),
    text: normalizeText(`${unitNumber} ${serial} ${make} ${model} ${description}`),
  };
}
