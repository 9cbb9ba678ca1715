import type { ReactElement } from 'react';
import type { ModalOptions } from './modalContexts';

export interface ModalEntry extends ModalOptions {
  id: string;
  content: ReactElement;
  status: 'queued' | 'open' | 'closing';
}

export type ModalAction =
  { type: 'open'; entry: Omit<ModalEntry, 'status'> } | { type: 'close' | 'remove'; id: string };

/** An entry stays queued while any other entry is closing. */
export function reduceModalStack(stack: ModalEntry[], action: ModalAction): ModalEntry[] {
  const nextStack = applyAction(stack, action);
  return nextStack.some(entry => entry.status === 'closing')
    ? nextStack
    : nextStack.map(entry => ({ ...entry, status: 'open' }));
}

function applyAction(stack: ModalEntry[], action: ModalAction): ModalEntry[] {
  switch (action.type) {
    case 'open':
      return [...stack, { ...action.entry, status: 'queued' }];
    case 'close':
      return stack.map(entry => (entry.id === action.id ? { ...entry, status: 'closing' } : entry));
    case 'remove':
      return stack.filter(entry => entry.id !== action.id);
  }
}
