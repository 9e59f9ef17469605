import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { FakeDialog } from '@dev/dialog.fake';
import { Card } from '~/components/Card';
import { Button } from '~/components/controls/Button';
import { TitledText } from '~/components/TitledText';
import { createStyleHook } from '~/theme/createStyleHook';

const DIALOG_WIDTH = 300;

/** Draws the dialogs that a phone shows as system alerts. */
export function DialogHost({ dialog }: { dialog: FakeDialog }): ReactNode {
  const styles = useStyles();
  const openDialog = useStore(dialog.store);
  if (!openDialog) return null;
  return (
    <View
      role="alertdialog"
      aria-label={openDialog.title}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Card isLead style={styles.dialog}>
        <TitledText title={openDialog.title} message={openDialog.message} />
        {openDialog.buttons.map(({ label, isDestructive, onPress }) => (
          <Button
            key={label}
            variant={isDestructive ? 'destructive' : 'tinted'}
            label={label}
            onPress={onPress}
          />
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: { width: DIALOG_WIDTH },
}));
