/** What the users were told is saved, which the server must hold at the end. */
export class Ledger {
  readonly complaints: string[] = [];
  readonly partNames = new Set<string>();
  readonly addedItemTexts: string[] = [];
  readonly readingIds: string[] = [];
  readonly photoIds = new Set<string>();
  /** Maps a labor entry's id to the minutes shown when its user stopped it, or to null when unknown. */
  readonly laborMinutes = new Map<string, number | null>();
  /** Findings and checklist notes, except those that a user saw and typed over. */
  readonly texts = new Set<string>();
  private textCount = 0;

  /** Returns text that occurs nowhere else in the run. */
  createText(): string {
    return `[text ${this.textCount++}]`;
  }

  /** Stops expecting the texts in `displayedText`, which a user is typing over. */
  releaseTexts(displayedText: string): void {
    for (const text of this.texts) {
      if (displayedText.includes(text)) {
        this.texts.delete(text);
      }
    }
  }
}
