import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { ScreenFrame } from '~/components/layout/ScreenFrame';
import { COMMON_TEXT } from '~/locale/common';
import { ERROR_TEXT } from '~/locale/errors';
import { FLEX } from '~/theme/flexStyles';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScreenFrame>
      <View style={FLEX.centerContent}>
        <EmptyState
          icon="error"
          {...ERROR_TEXT.render}
          action={{ label: COMMON_TEXT.retry, onPress: resetErrorBoundary }}
        />
      </View>
    </ScreenFrame>
  );
}
