import { weatherCodeSchema } from '@contracts/weather';
import { FakeBilling } from '@dev/billing.fake';
import { saveSampleNights } from '@dev/samples/sampleNights';
import type { AppRuntime } from '~/runtime';
import type { PurchaseStatus } from '~/services/billing';
import { DevServerClient } from './DevServerClient';
import type { PanelSection } from './types';

const PURCHASE_STATUSES: PurchaseStatus[] = ['purchased', 'pending', 'refused', 'storeUnavailable'];

/** The controls that work on a phone as well as in the browser preview. */
export function listServerSections(
  runtime: AppRuntime,
  server: DevServerClient,
  billing: FakeBilling,
): PanelSection[] {
  function updateBilling(update: () => void): Promise<void> {
    update();
    return runtime.entitlementController.refreshEntitlement();
  }

  return [
    {
      title: 'Weather and traffic (seen at the next check)',
      controls: [
        ...[...weatherCodeSchema.options, null].map((weatherCode) => ({
          label: weatherCode ?? 'no forecast',
          runAction: () => server.setWeather(weatherCode),
        })),
        { label: 'Start congestion', runAction: () => server.setCongestion(true) },
        { label: 'End congestion', runAction: () => server.setCongestion(false) },
      ],
    },
    {
      title: 'Account and history',
      controls: [
        { label: 'Show sign-in code', runAction: () => server.readSignInCode() },
        {
          label: 'Grant premium',
          runAction: () => updateBilling(() => billing.grantProduct('monthly')),
        },
        { label: 'Expire premium', runAction: () => updateBilling(() => billing.expirePurchase()) },
        { label: 'Load sample nights', runAction: () => saveSampleNights(runtime) },
      ],
    },
    {
      title: 'Result of a purchase',
      controls: PURCHASE_STATUSES.map((status) => ({
        label: status,
        isOn: billing.purchaseStatus === status,
        runAction: () => {
          billing.purchaseStatus = status;
        },
      })),
    },
  ];
}
