import type { ReactElement } from 'react';
import { PremiumIllustration } from './PremiumIllustration';

export type OnboardingPanel = 'wake' | 'report' | 'departure';

export function OnboardingIllustration({ panel }: { panel: OnboardingPanel }): ReactElement {
  return <PremiumIllustration key={panel} />;
}
