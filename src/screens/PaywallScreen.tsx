import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { PremiumOffer } from '~/features/premium/PremiumOffer';
import { PREMIUM_TEXT } from '~/locale/premium';

export function PaywallScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <DetailScreen title={PREMIUM_TEXT.title}>
      <PremiumOffer onPurchased={() => navigation.goBack()} />
    </DetailScreen>
  );
}
