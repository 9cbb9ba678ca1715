import { createContext, useContext, type ReactElement } from 'react';

type ModalPresentation = 'sheet' | 'dialog' | 'fullScreen';

export interface ModalOptions {
  /** Defaults to `sheet`. */
  presentation?: ModalPresentation;
  /** Called when the modal starts to close, for any reason. */
  onClose?: () => void;
}

/** `content` keeps the props that it was opened with, so it reads changing data through hooks. */
export type OpenModal = (content: ReactElement, options?: ModalOptions) => void;

export interface CurrentModal {
  closeModal(): void;
  /** Closes the modal, after a confirmation if it has unsaved changes. */
  dismissModal(): void;
  setHasUnsavedChanges(hasUnsavedChanges: boolean): void;
}

export const OpenModalContext = createContext<OpenModal | null>(null);
export const CurrentModalContext = createContext<CurrentModal | null>(null);

export function useOpenModal(): OpenModal {
  return useContext(OpenModalContext)!;
}

/** Controls the modal that contains the calling component. */
export function useCurrentModal(): CurrentModal {
  return useContext(CurrentModalContext)!;
}
