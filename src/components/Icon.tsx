import Ionicons from '@expo/vector-icons/Ionicons';
import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { ColorName } from '~/theme/colors';
import { ICON_SIZE } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';
import { type IconName, ICONS } from './iconNames';

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 'medium', color = 'secondaryText' }: IconProps): ReactNode {
  const tintColor = useColors()[color];
  const [symbolName, glyphName] = ICONS[name];
  return (
    <View aria-hidden>
      {Platform.OS === 'ios' ? (
        <SymbolView name={symbolName} size={ICON_SIZE[size]} tintColor={tintColor} />
      ) : (
        <Ionicons name={glyphName} size={ICON_SIZE[size]} color={tintColor} />
      )}
    </View>
  );
}
