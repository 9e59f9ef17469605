import type { OnboardingPanel } from '~/components/artwork/OnboardingIllustration';
import { ONBOARDING_TEXT } from '~/locale/onboarding';
import { PERMISSION_TEXT } from '~/locale/permissions';
import { PERMISSION_KINDS, type PermissionKind } from '~/services/permissions';

export type WelcomeStep =
  | { type: 'panel'; title: string; panel: OnboardingPanel }
  | { type: 'notice'; title: string }
  | { type: 'permission'; title: string; kind: PermissionKind };

const PANELS: OnboardingPanel[] = ['wake', 'report', 'departure'];

export const WELCOME_STEPS: WelcomeStep[] = [
  ...PANELS.map((panel): WelcomeStep => ({
    type: 'panel',
    title: ONBOARDING_TEXT.panels[panel].title,
    panel,
  })),
  { type: 'notice', title: ONBOARDING_TEXT.noticeTitle },
  ...PERMISSION_KINDS.map((kind): WelcomeStep => ({
    type: 'permission',
    title: PERMISSION_TEXT[kind].title,
    kind,
  })),
];
