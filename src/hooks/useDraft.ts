import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { COMMON_TEXT } from '~/locale/common';
import { type RunAction, useActionRunner } from './useActionRunner';
import { useRuntime } from './useRuntime';

export interface Draft<Values> {
  values: Values;
  updateValues: (changes: Partial<Values>) => void;
  /** Runs a save or a deletion, and closes the screen if it succeeds. */
  submitDraft: RunAction;
}

/** Holds the unsaved values of a form screen, and asks before navigation discards them. */
export function useDraft<Values extends object>(savedValues: Values): Draft<Values> {
  const navigation = useNavigation();
  const { dialog } = useRuntime().services;
  const runAction = useActionRunner();
  const [initialValues] = useState(savedValues);
  const [values, setValues] = useState(savedValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);

  usePreventRemove(isDirty && !isSubmitted, async ({ data }) => {
    const shouldDiscard = await dialog.showDialog({
      title: COMMON_TEXT.discardTitle,
      message: COMMON_TEXT.discardMessage,
      choices: [{ label: COMMON_TEXT.discard, value: true, isDestructive: true }],
      dismissLabel: COMMON_TEXT.keepEditing,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSubmitted) navigation.goBack();
  }, [isSubmitted, navigation]);

  return {
    values,
    updateValues: (changes) => setValues((previousValues) => ({ ...previousValues, ...changes })),
    submitDraft: (action, confirmation) =>
      runAction(() => {
        if (!isSubmitted) action();
        setIsSubmitted(true);
      }, confirmation),
  };
}
