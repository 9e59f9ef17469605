import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SIZE, SPACE } from '~/theme/tokens';
import { PanelContent } from './PanelContent';
import type { PanelProps } from './types';

const PANEL_WIDTH = 300;
const HANDLE_WIDTH = 14;

/** Collapses to a handle at the right edge of the screen. */
export function ControlPanel(props: PanelProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View testID="control-panel" style={styles.drawer}>
      <Pressable
        role="button"
        aria-label="Control panel"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      />
      {isOpen && (
        <View style={styles.panel}>
          <PanelContent {...props} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  drawer: {
    position: 'absolute',
    top: '8%',
    bottom: '8%',
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: SIZE.sheetHeader,
    borderTopLeftRadius: RADIUS.control,
    borderBottomLeftRadius: RADIUS.control,
    backgroundColor: colors.fieldBorder,
  },
  panel: {
    width: PANEL_WIDTH,
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
}));
