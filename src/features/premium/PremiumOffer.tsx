import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { TwoColumns } from '~/components/layout/TwoColumns';
import { LoadingState } from '~/components/LoadingState';
import { Notice } from '~/components/Notice';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { formatFullDateTime } from '~/locale/format';
import { PLAN_NAMES, PREMIUM_TEXT, PURCHASE_RESULT_TEXT } from '~/locale/premium';
import { selectDisplayTime } from '~/state/selectors';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseForm } from './PurchaseForm';
import { useIsPremium } from './useIsPremium';

/** A subscriber sees the current plan; during the trial the paid plans stay on offer. */
export function PremiumOffer({ onPurchased }: { onPurchased?: () => void }): ReactNode {
  const { billing } = useRuntime().services;
  const isPremium = useIsPremium();
  const time = useAppState(selectDisplayTime);
  const { source, expiresAt } = useAppState((state) => state.entitlement);
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });

  function renderPlans(): ReactNode {
    if (products.isPending) return <LoadingState />;
    if (products.data?.length)
      return <PurchaseForm products={products.data} onPurchased={onPurchased} />;
    return (
      <Notice
        tone="warning"
        {...PURCHASE_RESULT_TEXT.storeUnavailable}
        action={{ label: COMMON_TEXT.retry, onPress: products.refetch }}
      />
    );
  }

  return (
    <TwoColumns>
      <PremiumBenefits />
      <>
        {isPremium && (
          <Notice
            tone="success"
            title={PREMIUM_TEXT.activeTitle(PLAN_NAMES[source])}
            message={
              expiresAt
                ? PREMIUM_TEXT.activeUntil(formatFullDateTime(Date.parse(expiresAt), time.timeZone))
                : ''
            }
          />
        )}
        {(!isPremium || source === 'trial') && renderPlans()}
      </>
    </TwoColumns>
  );
}
