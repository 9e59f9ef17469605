import { Alert } from 'react-native';
import type { AlertButton } from 'react-native';
import type { Dialog } from '~/services/dialog';

export function createDialog(): Dialog {
  return {
    showDialog: ({ title, message, choices, dismissLabel }) =>
      new Promise((resolve) => {
        const resolveDismissal = (): void => resolve(null);
        const choiceButtons = choices.map<AlertButton>(({ label, value, isDestructive }) => ({
          text: label,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(value),
        }));
        Alert.alert(
          title,
          message,
          [{ text: dismissLabel, style: 'cancel', onPress: resolveDismissal }, ...choiceButtons],
          { cancelable: true, onDismiss: resolveDismissal },
        );
      }),
  };
}
