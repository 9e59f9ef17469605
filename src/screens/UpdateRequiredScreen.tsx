import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { ScreenFrame } from '~/components/layout/ScreenFrame';
import { ERROR_TEXT } from '~/locale/errors';
import { FLEX } from '~/theme/flexStyles';

export function UpdateRequiredScreen(): ReactNode {
  return (
    <ScreenFrame>
      <View style={FLEX.centerContent}>
        <EmptyState icon="refresh" {...ERROR_TEXT.newerData} />
      </View>
    </ScreenFrame>
  );
}
