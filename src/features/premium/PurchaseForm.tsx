import { monthsInYear } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { Button } from '~/components/controls/Button';
import { GroupedList } from '~/components/list/GroupedList';
import { OptionRow } from '~/components/list/OptionRow';
import { Section } from '~/components/list/Section';
import { Notice } from '~/components/Notice';
import { useAppState } from '~/hooks/useRuntime';
import { formatPrice, joinDetails } from '~/locale/format';
import { PLAN_NAMES, PREMIUM_TEXT } from '~/locale/premium';
import type { Product } from '~/services/billing';
import { usePurchaseFlow } from './usePurchaseFlow';

interface PurchaseFormProps {
  /** Not empty. */
  products: Product[];
  onPurchased?: () => void;
}

function describePrice({ id, priceJpy }: Product): string {
  return joinDetails(
    PREMIUM_TEXT.pricePerPeriod[id](formatPrice(priceJpy)),
    id === 'yearly' &&
      PREMIUM_TEXT.monthlyEquivalent(formatPrice(Math.round(priceJpy / monthsInYear))),
  );
}

export function PurchaseForm({ products, onPurchased }: PurchaseFormProps): ReactNode {
  const [product, setProduct] = useState(products[0]);
  const isTrialUsed = useAppState((state) => state.entitlement.trialUsed);
  const { submitRequest, pendingRequest, isDisabled, notice } = usePurchaseFlow(onPurchased);

  return (
    <>
      <GroupedList title={PREMIUM_TEXT.plans}>
        {products.map((option) => (
          <OptionRow
            key={option.id}
            title={PLAN_NAMES[option.id]}
            subtitle={describePrice(option)}
            isSelected={option.id === product.id}
            onPress={() => setProduct(option)}
          />
        ))}
      </GroupedList>
      {notice && <Notice {...notice} />}
      <Section footnote={isTrialUsed ? PREMIUM_TEXT.trialUsed : PREMIUM_TEXT.trialTerms}>
        {!isTrialUsed && (
          <Button
            label={PREMIUM_TEXT.startTrial(product.trialDays)}
            isDisabled={isDisabled}
            isBusy={pendingRequest === 'trial'}
            onPress={() => submitRequest('trial')}
          />
        )}
        <Button
          variant={isTrialUsed ? 'filled' : 'tinted'}
          label={PREMIUM_TEXT.subscribe(PLAN_NAMES[product.id])}
          isDisabled={isDisabled}
          isBusy={pendingRequest === product.id}
          onPress={() => submitRequest(product.id)}
        />
        <Button
          variant="text"
          label={PREMIUM_TEXT.restore}
          isDisabled={isDisabled}
          isBusy={pendingRequest === 'restore'}
          onPress={() => submitRequest('restore')}
        />
      </Section>
    </>
  );
}
