import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNativeControls } from '~/components/controls/nativeControls';
import { TextInputContext } from '~/components/controls/TextField';
import { COMMON_TEXT } from '~/locale/common';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SPACE, WIDTH } from '~/theme/tokens';

const SNAP_POINTS = ['96%'];

interface SheetProps {
  /** Stays above the scrolling content. */
  header: ReactNode;
  /** A new value scrolls the content back to its top. */
  contentKey: string;
  onClose: () => void;
  children: ReactNode;
}

// The library gives its backdrop, handle and background English screen reader labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={COMMON_TEXT.close}
      accessibilityHint={COMMON_TEXT.closeSheetHint}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetBackground(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

export function Sheet({ header, contentKey, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { SheetTextInput } = useNativeControls();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - WIDTH.column) / 2);
  return (
    <BottomSheet
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      snapPoints={SNAP_POINTS}
      topInset={useSafeAreaInsets().top}
      enableDynamicSizing={false}
      enablePanDownToClose
      keyboardBehavior="extend"
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onClose={onClose}
      style={{ marginHorizontal }}
    >
      {header}
      <BottomSheetScrollView
        key={contentKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TextInputContext value={SheetTextInput}>{children}</TextInputContext>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.leadCard,
    borderTopRightRadius: RADIUS.leadCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.screen,
  },
  handle: {
    alignSelf: 'center',
    width: SPACE.xxl,
    height: SPACE.xxs,
    marginTop: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fieldBorder,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xl },
}));
