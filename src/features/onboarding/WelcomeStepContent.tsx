import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { OnboardingIllustration } from '~/components/artwork/OnboardingIllustration';
import { Card } from '~/components/Card';
import { Column } from '~/components/layout/Column';
import { FadeInView } from '~/components/layout/FadeInView';
import { MarkdownText } from '~/components/MarkdownText';
import { useLayout } from '~/hooks/useLayout';
import { DOCUMENTS } from '~/locale/documents';
import { ONBOARDING_TEXT } from '~/locale/onboarding';
import { PERMISSION_TEXT } from '~/locale/permissions';
import { createStyleHook } from '~/theme/createStyleHook';
import { FLEX } from '~/theme/flexStyles';
import { RADIUS, SPACE, WIDTH } from '~/theme/tokens';
import { PermissionEmblem } from './PermissionEmblem';
import type { WelcomeStep } from './welcomeSteps';

const MIN_PICTURE_HEIGHT = 150;
const MAX_PICTURE_HEIGHT = 400;

export function WelcomeStepContent({ step }: { step: WelcomeStep }): ReactNode {
  const styles = useStyles();
  const { isTwoColumn, isShort } = useLayout();
  const heading = (
    <AppText role="heading" variant={isShort ? 'title' : 'value'}>
      {step.title}
    </AppText>
  );

  if (step.type === 'notice') {
    return (
      <FadeInView style={[styles.stacked, styles.notice]}>
        {heading}
        <Card>
          <MarkdownText markdown={DOCUMENTS.disclaimer.markdown} />
        </Card>
      </FadeInView>
    );
  }
  return (
    <FadeInView style={[styles.stacked, isTwoColumn && styles.sideBySide]}>
      <View style={[styles.picture, isTwoColumn && styles.sidePicture]}>
        {step.type === 'panel' ? (
          <OnboardingIllustration panel={step.panel} />
        ) : (
          <PermissionEmblem kind={step.kind} />
        )}
      </View>
      <Column gap="sm" style={isTwoColumn && FLEX.fill}>
        {heading}
        <AppText variant={isShort ? 'detail' : 'body'} color="secondaryText">
          {step.type === 'panel'
            ? ONBOARDING_TEXT.panels[step.panel].body
            : PERMISSION_TEXT[step.kind].reason}
        </AppText>
      </Column>
    </FadeInView>
  );
}

const useStyles = createStyleHook((colors) => ({
  stacked: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxl },
  notice: { maxWidth: WIDTH.column, alignSelf: 'center' },
  picture: {
    flex: 1,
    minHeight: MIN_PICTURE_HEIGHT,
    maxHeight: MAX_PICTURE_HEIGHT,
    borderRadius: RADIUS.leadCard,
    backgroundColor: colors.accentFill,
    overflow: 'hidden',
  },
  sidePicture: { minHeight: MAX_PICTURE_HEIGHT },
}));
