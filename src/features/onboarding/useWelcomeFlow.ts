import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ButtonAction } from '~/components/controls/Button';
import type { ToggleProps } from '~/components/controls/Toggle';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useRuntime } from '~/hooks/useRuntime';
import { ONBOARDING_TEXT } from '~/locale/onboarding';
import { PERMISSION_TEXT } from '~/locale/permissions';
import { WELCOME_STEPS } from './welcomeSteps';

interface WelcomeFlow {
  stepIndex: number;
  primaryAction: ButtonAction & { isDisabled: boolean };
  /** Set on the notice, which a double tap on the previous step must not accept unread. */
  confirmation: ToggleProps | null;
  /** Null for a step that cannot be skipped. */
  skipAction: ButtonAction | null;
  /** Null on the first step. */
  showPreviousStep: (() => void) | null;
}

export function useWelcomeFlow(): WelcomeFlow {
  const { settingsController, permissionController } = useRuntime();
  const runAction = useActionRunner();
  const [stepIndex, setStepIndex] = useState(0);
  const [isNoticeConfirmed, setIsNoticeConfirmed] = useState(false);
  const step = WELCOME_STEPS[stepIndex];

  useEffect(() => AccessibilityInfo.announceForAccessibility(step.title), [step]);

  function buildAction(label: string, completeStep?: () => unknown): ButtonAction {
    async function showNextStep(): Promise<void> {
      await completeStep?.();
      if (stepIndex + 1 < WELCOME_STEPS.length) setStepIndex(stepIndex + 1);
      else settingsController.updateSettings({ isOnboardingComplete: true });
    }
    return { label, onPress: () => runAction(showNextStep) };
  }

  function buildPrimaryAction(): ButtonAction {
    switch (step.type) {
      case 'panel':
        return buildAction(ONBOARDING_TEXT.next);
      case 'notice':
        return buildAction(ONBOARDING_TEXT.accept, settingsController.acceptDisclaimer);
      case 'permission':
        return buildAction(PERMISSION_TEXT[step.kind].allow, () =>
          permissionController.requestPermission(step.kind),
        );
    }
  }

  return {
    stepIndex,
    primaryAction: {
      ...buildPrimaryAction(),
      isDisabled: step.type === 'notice' && !isNoticeConfirmed,
    },
    confirmation:
      step.type === 'notice'
        ? {
            label: ONBOARDING_TEXT.confirmNotice,
            value: isNoticeConfirmed,
            onChange: setIsNoticeConfirmed,
          }
        : null,
    skipAction: step.type === 'permission' ? buildAction(ONBOARDING_TEXT.skip) : null,
    showPreviousStep: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null,
  };
}
