import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogoMark } from '~/components/artwork/LogoMark';
import { Button } from '~/components/controls/Button';
import { IconButton } from '~/components/controls/IconButton';
import { Footer } from '~/components/layout/Footer';
import { HeaderBar } from '~/components/layout/HeaderBar';
import { ScreenFrame } from '~/components/layout/ScreenFrame';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { GroupedList } from '~/components/list/GroupedList';
import { ToggleRow } from '~/components/list/ToggleRow';
import { StepIndicator } from '~/features/onboarding/StepIndicator';
import { useWelcomeFlow } from '~/features/onboarding/useWelcomeFlow';
import { WelcomeStepContent } from '~/features/onboarding/WelcomeStepContent';
import { WELCOME_STEPS } from '~/features/onboarding/welcomeSteps';
import { useBackButton } from '~/hooks/useBackButton';
import { COMMON_TEXT } from '~/locale/common';
import { SPACE } from '~/theme/tokens';

const LOGO_MARK_SIZE = 32;

export function WelcomeScreen(): ReactNode {
  const { stepIndex, primaryAction, confirmation, skipAction, showPreviousStep } = useWelcomeFlow();
  useBackButton(showPreviousStep);

  return (
    <ScreenFrame>
      <HeaderBar
        title={COMMON_TEXT.appName}
        leading={
          showPreviousStep && (
            <IconButton icon="back" label={COMMON_TEXT.back} onPress={showPreviousStep} />
          )
        }
        trailing={
          <View style={styles.logo}>
            <LogoMark size={LOGO_MARK_SIZE} />
          </View>
        }
      />
      <ScrollContent>
        <StepIndicator stepIndex={stepIndex} />
        <WelcomeStepContent key={stepIndex} step={WELCOME_STEPS[stepIndex]} />
      </ScrollContent>
      <Footer>
        {confirmation && (
          <GroupedList>
            <ToggleRow {...confirmation} />
          </GroupedList>
        )}
        <Button {...primaryAction} />
        {skipAction && <Button variant="text" {...skipAction} />}
      </Footer>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ logo: { paddingRight: SPACE.sm } });
