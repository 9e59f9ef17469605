import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '~/components/AppText';
import { Touchable } from '~/components/controls/Touchable';
import { Icon } from '~/components/Icon';
import type { IconName } from '~/components/iconNames';
import { TAB_NAMES } from '~/locale/common';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SPACE, WIDTH } from '~/theme/tokens';

type TabName = keyof typeof TAB_NAMES;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'bedtime',
  Reports: 'report',
  Schedule: 'calendar',
  Butler: 'butler',
  Sounds: 'sound',
};

/** Five labels of four characters fit the narrowest phone up to this scale. */
const MAX_LABEL_SCALE = 1.25;

export function MainTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={TAB_NAMES[name]}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, isSelected && styles.selectedIcon]}>
                <Icon name={TAB_ICONS[name]} color={color} />
              </View>
              <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {TAB_NAMES[name]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: WIDTH.column, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xxs },
  icon: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selectedIcon: { backgroundColor: colors.accentFill },
}));
