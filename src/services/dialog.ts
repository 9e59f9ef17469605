export interface DialogChoice<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message: string;
  /** At most two: Android shows three buttons, and one of them dismisses the dialog. */
  choices: DialogChoice<Value>[];
  dismissLabel: string;
}

export interface Dialog {
  /** Resolves with the chosen value, or with null when the dialog is dismissed. */
  showDialog<Value>(request: DialogRequest<Value>): Promise<Value | null>;
}
