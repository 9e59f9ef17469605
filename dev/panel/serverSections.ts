import { weatherCodeSchema } from '@contracts/weather';
import type { FakeBilling } from '@dev/billing.fake';
import { saveNoisyNight, saveSampleNights } from '@dev/samples/sampleNights';
import type { AppRuntime } from '~/runtime';
import type { PurchaseStatus } from '~/services/billing';
import type { DevServerClient } from './DevServerClient';
import type { PanelSection } from './types';

/** A browser's storage holds about 5 MB. */
const MAX_SAMPLE_RECORDING_COUNT = 45;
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
      title: 'Account',
      controls: [
        { label: 'Show sign-in code', runAction: () => server.readSignInCode() },
        {
          label: 'Grant premium',
          runAction: () => updateBilling(() => billing.grantProduct('monthly')),
        },
        { label: 'Expire premium', runAction: () => updateBilling(() => billing.expirePurchase()) },
      ],
    },
    {
      title: 'Sample history',
      controls: [
        ...[1, 45, 365, 3650].map((nightCount) => ({
          label: `${nightCount} nights`,
          runAction: () => saveSampleNights(runtime, nightCount, MAX_SAMPLE_RECORDING_COUNT),
        })),
        { label: 'Noisy night with a gap', runAction: () => saveNoisyNight(runtime) },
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
