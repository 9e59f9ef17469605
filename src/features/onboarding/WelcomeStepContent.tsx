import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

const MIN_PICTURE_HEIGHT = 192;
const MAX_PICTURE_HEIGHT = 520;
const SIDE_PICTURE_ASPECT_RATIO = 4 / 3;

export function WelcomeStepContent({ step }: { step: WelcomeStep }): ReactNode {
  const styles = useStyles();
  const { isTwoColumn, isShort, isLandscapePhone } = useLayout();
  const { width, height } = useWindowDimensions();
  const isSideBySide = isLandscapePhone || (isTwoColumn && width > height);
  const heading = (
    <AppText role="heading" variant={isShort ? 'title' : 'value'}>
      {step.title}
    </AppText>
  );

  if (step.type === 'notice') {
    return (
      <FadeInView style={styles.stacked}>
        {heading}
        <Card>
          <MarkdownText markdown={DOCUMENTS.disclaimer.markdown} />
        </Card>
      </FadeInView>
    );
  }
  return (
    <FadeInView style={isSideBySide ? styles.sideBySide : styles.stacked}>
      <View
        style={[
          styles.picture,
          { maxHeight: Math.min(width, MAX_PICTURE_HEIGHT) },
          isSideBySide && styles.sidePicture,
          isLandscapePhone && styles.smallPicture,
        ]}
      >
        {step.type === 'panel' ? (
          <OnboardingIllustration panel={step.panel} />
        ) : (
          <PermissionEmblem kind={step.kind} />
        )}
      </View>
      <Column gap="sm" style={isSideBySide && FLEX.fill}>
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
  stacked: {
    flexGrow: 1,
    width: '100%',
    maxWidth: WIDTH.column,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
  },
  sideBySide: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xxl },

  picture: {
    flex: 1,
    minHeight: MIN_PICTURE_HEIGHT,

    borderRadius: RADIUS.leadCard,
    backgroundColor: colors.accentFill,
    overflow: 'hidden',
  },
  sidePicture: { aspectRatio: SIDE_PICTURE_ASPECT_RATIO },
  smallPicture: { maxWidth: MIN_PICTURE_HEIGHT * SIDE_PICTURE_ASPECT_RATIO },
}));
