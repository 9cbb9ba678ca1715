import type { Machine } from '../api/schema';

const CUSTOMER_UNIT_PATTERN = /^C-(\d{4,9})$/i;

// Search runs over every machine on each keystroke, so each machine's text is built once.
const searchTextCache = new WeakMap<Machine, string>();

/** Returns the machine with that unit number, or else every machine with that serial. */
export function lookUpMachines(machines: Machine[], text: string): Machine[] {
  const key = normalizeText(text);
  if (key === '') {
    return [];
  }
  const unitMatches = machines.filter(machine => normalizeText(machine.unitNumber) === key);
  return unitMatches.length > 0
    ? unitMatches
    : machines.filter(machine => normalizeText(machine.serial) === key);
}

/**
 * Returns the machines that contain every word of `text`. Those whose unit number contains the first
 * word come first, and each group keeps its given order.
 */
export function searchMachines(machines: Machine[], text: string): Machine[] {
  const [firstWord, ...otherWords] = normalizeText(text).split(/\s+/);
  const unitNumberMatches: Machine[] = [];
  const otherMatches: Machine[] = [];
  for (const machine of machines) {
    // The search text begins with the unit number.
    const matchIndex = getSearchText(machine).indexOf(firstWord);
    if (matchIndex >= 0) {
      (matchIndex < machine.unitNumber.length ? unitNumberMatches : otherMatches).push(machine);
    }
  }
  let matches = unitNumberMatches.concat(otherMatches);
  for (const word of otherWords) {
    matches = matches.filter(machine => getSearchText(machine).includes(word));
  }
  return matches;
}

export function isUnitNumberTaken(
  machines: Machine[],
  unitNumber: string,
  editedMachineId?: string,
): boolean {
  const key = normalizeText(unitNumber);
  return machines.some(
    machine => machine.id !== editedMachineId && normalizeText(machine.unitNumber) === key,
  );
}

export function suggestCustomerUnitNumber(machines: Pick<Machine, 'unitNumber'>[]): string {
  const highestNumber = machines.reduce(
    (highest, { unitNumber }) =>
      Math.max(highest, Number(CUSTOMER_UNIT_PATTERN.exec(unitNumber)?.[1] ?? 0)),
    0,
  );
  return `C-${String(highestNumber + 1).padStart(4, '0')}`;
}

export function formatMakeModel(machine: Pick<Machine, 'year' | 'make' | 'model'>): string {
  return [machine.year, machine.make, machine.model].filter(Boolean).join(' ');
}

function getSearchText(machine: Machine): string {
  let searchText = searchTextCache.get(machine);
  if (searchText === undefined) {
    const { unitNumber, serial, make, model, description } = machine;
    searchText = normalizeText(`${unitNumber} ${serial} ${make} ${model} ${description}`);
    searchTextCache.set(machine, searchText);
  }
  return searchText;
}

function normalizeText(text: string): string {
  return text.trim().toLowerCase();
}
