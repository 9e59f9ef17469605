import type { ReactElement } from 'react';
import { DepartureScene } from './onboarding/DepartureScene';
import { ReportScene } from './onboarding/ReportScene';
import { WakeScene } from './onboarding/WakeScene';

const SCENES = { wake: WakeScene, report: ReportScene, departure: DepartureScene };

export type OnboardingPanel = keyof typeof SCENES;

/** Fills its parent. */
export function OnboardingIllustration({ panel }: { panel: OnboardingPanel }): ReactElement {
  const Scene = SCENES[panel];
  return <Scene />;
}
