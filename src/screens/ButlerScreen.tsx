import type { ReactNode } from 'react';
import { Footnote } from '~/components/Footnote';
import { ScreenFrame, TAB_SCREEN_EDGES } from '~/components/layout/ScreenFrame';
import { ScreenTitle } from '~/components/layout/ScreenTitle';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ButlerContent } from '~/features/butler/ButlerContent';
import { PremiumOffer } from '~/features/premium/PremiumOffer';
import { useIsPremium } from '~/features/premium/useIsPremium';
import { BUTLER_TEXT } from '~/locale/butler';
import { TAB_NAMES } from '~/locale/common';

export function ButlerScreen(): ReactNode {
  const isPremium = useIsPremium();
  return (
    <ScreenFrame edges={TAB_SCREEN_EDGES}>
      <ScrollContent key={isPremium ? 'plan' : 'offer'}>
        {isPremium ? (
          <ButlerContent />
        ) : (
          <>
            <ScreenTitle title={TAB_NAMES.Butler} subtitle={BUTLER_TEXT.lockedSubtitle} />
            <PremiumOffer />
          </>
        )}
        <Footnote>{BUTLER_TEXT.disclosure}</Footnote>
      </ScrollContent>
    </ScreenFrame>
  );
}
