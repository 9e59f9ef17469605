import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { createStyleHook } from '~/theme/createStyleHook';
import { FLEX } from '~/theme/flexStyles';

/** The tab bar covers the bottom inset itself. */
export const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenFrameProps {
  edges?: Edge[];
  children: ReactNode;
}

/** Keeps a screen's content clear of the system bars and the keyboard. */
export function ScreenFrame({ edges, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.frame}>
      <KeyboardAvoidingView behavior="padding" style={FLEX.fill}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.screen },
}));
