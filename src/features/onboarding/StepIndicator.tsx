import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '~/components/layout/Row';
import { ONBOARDING_TEXT } from '~/locale/onboarding';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS } from '~/theme/tokens';
import { WELCOME_STEPS } from './welcomeSteps';

const SEGMENT_HEIGHT = 4;

export function StepIndicator({ stepIndex }: { stepIndex: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={ONBOARDING_TEXT.progress(stepIndex + 1, WELCOME_STEPS.length)}
      gap="xxs"
    >
      {WELCOME_STEPS.map(({ title }, index) => (
        <View key={title} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
}));
