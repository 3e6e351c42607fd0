import { createContext, type ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { t } from '@/locales';
import { useRequired } from './required';

export interface Question {
  title: string;
  message: string;
  /** A choice that goes with it. */
  fields?: ReactElement;
  confirmLabel: string;
  cancelLabel?: string;
  /** Set when confirming loses nothing. */
  isHarmless?: boolean;
  onConfirm?: () => void;
  /** A way through that loses less than confirming would. */
  alternative?: { label: string; onPress: () => void; destructive?: boolean };
}

interface SheetState {
  isOpen: boolean;
  /** True once it has slid in. */
  isShown: boolean;
  /** Stays while the sheet slides away. */
  content: ReactElement | null;
  /** Covers the content, which keeps what was typed in it. */
  question: Question | null;
  serial: number;
}

/** There is one modal and its content is swapped, because opening one as another closes can freeze iOS. */
export function createSheets() {
  const store = createStore<SheetState>(() => ({
    isOpen: false,
    isShown: false,
    content: null,
    question: null,
    serial: 0,
  }));
  let hasUnsavedInput = false;

  const close = () => store.setState({ isOpen: false, isShown: false });
  const ask = (question: Question) =>
    store.setState(({ isOpen, content }) => ({ isOpen: true, question, content: isOpen ? content : null }));

  /** Steps back without a choice: the backdrop, Escape, Android's back button, or a question's Cancel. */
  function dismiss() {
    const { isOpen, content, question } = store.getState();
    if (!isOpen) return;
    if (question && content) store.setState({ question: null });
    else if (question || !hasUnsavedInput) close();
    else
      ask({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      });
  }

  return {
    store,
    close,
    ask,
    dismiss,
    open: (content: ReactElement) =>
      store.setState(({ serial }) => ({ isOpen: true, content, question: null, serial: serial + 1 })),
    hasUnsavedInput: () => hasUnsavedInput && store.getState().isOpen,
    setHasUnsavedInput(value: boolean) {
      hasUnsavedInput = value;
    },
    closeThen: (action?: () => void) => () => {
      close();
      action?.();
    },
    noteShown: () => store.setState(({ isOpen }) => ({ isShown: isOpen })),
    isOpen: () => store.getState().isOpen,
  };
}

export const SheetContext = createContext<ReturnType<typeof createSheets> | null>(null);

export const useSheets = () => useRequired(SheetContext);
