import { createStore } from 'zustand';
import type { Dialog, DialogRequest } from '~/services/dialog';

export interface OpenDialog {
  title: string;
  message: string;
  /** The choices, then the dismiss button. */
  buttons: { label: string; isDestructive?: boolean; onPress: () => void }[];
}

/** Holds the open dialog in a store; `DialogHost` draws it. */
export class FakeDialog implements Dialog {
  readonly store = createStore<OpenDialog | null>(() => null);

  showDialog<Value>({
    title,
    message,
    choices,
    dismissLabel,
  }: DialogRequest<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      const buttons = [...choices, { label: dismissLabel, value: null }].map(
        ({ value, ...button }) => ({
          ...button,
          onPress: () => {
            this.store.setState(null);
            resolve(value);
          },
        }),
      );
      this.store.setState({ title, message, buttons });
    });
  }
}
