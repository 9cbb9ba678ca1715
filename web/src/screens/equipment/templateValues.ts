import { v4 as generateUuid } from 'uuid';
import { fieldLimits } from '../../../../src/api/fieldLimits';
import type { TemplateItem } from '../../../../src/api/schema';

const MAX_ITEM_COUNT = fieldLimits.SaveTemplatePayload.items.maxItems;
const MAX_ITEM_LENGTH = fieldLimits.TemplateItem.text.maxLength;

export interface TemplateValues {
  name: string;
  items: TemplateItem[];
}

export function createItem(text = ''): TemplateItem {
  return { id: generateUuid(), text };
}

export function removeBlankItems(items: TemplateItem[]): TemplateItem[] {
  return items.filter(item => item.text.trim() !== '');
}

/** Returns an error message by form path. Blank rows are ignored. */
export function validateTemplate({ items }: TemplateValues): Record<string, string> {
  const itemCount = removeBlankItems(items).length;
  if (itemCount === 0) {
    return { 'items.0.text': 'Add at least one item.' };
  }
  if (itemCount > MAX_ITEM_COUNT) {
    return {
      [`items.${items.length - 1}.text`]: `A checklist has at most ${MAX_ITEM_COUNT} items.`,
    };
  }
  const longIndex = items.findIndex(item => item.text.length > MAX_ITEM_LENGTH);
  return longIndex < 0
    ? {}
    : { [`items.${longIndex}.text`]: `Use at most ${MAX_ITEM_LENGTH} characters.` };
}
