/** Prints the outcome of a check, and makes the run fail without ending it. */
export function reportCheck(description: string, problems: string[]): void {
  if (problems.length === 0) {
    console.log(`  ok    ${description}`);
  } else {
    console.log(`  FAIL  ${description}: ${problems.length} problems, such as ${problems[0]}`);
    process.exitCode = 1;
  }
}

/** Describes each expected value that does not occur exactly once in `actual`. */
export function findMiscounted<Value>(expected: Value[], actual: Value[]): string[] {
  return expected.flatMap(value => {
    const count = actual.filter(actualValue => actualValue === value).length;
    return count === 1 ? [] : [`"${value}" occurs ${count} times`];
  });
}

export function findMismatch(expected: number, actual: number): string[] {
  return expected === actual ? [] : [`expected ${expected}, actual ${actual}`];
}
