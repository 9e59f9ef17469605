import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { TitledTextProps } from '~/components/TitledText';
import type { Tone } from '~/components/tones';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { PURCHASE_RESULT_TEXT } from '~/locale/premium';
import type { ProductId, PurchaseStatus } from '~/services/billing';
import { selectIsSignedIn } from '~/state/selectors';

type PurchaseRequest = ProductId | 'restore';

interface PurchaseFlow {
  /** Opens the sign-in screen instead while signed out, because premium belongs to an account. */
  submitRequest: (request: PurchaseRequest) => void;
  pendingRequest: PurchaseRequest | null;
  isDisabled: boolean;
  notice: (TitledTextProps & { tone: Tone }) | null;
}

export function usePurchaseFlow(onPurchased?: () => void): PurchaseFlow {
  const navigation = useNavigation();
  const { purchaseProduct, restorePurchases } = useRuntime().entitlementController;
  const isSignedIn = useAppState(selectIsSignedIn);
  const isOnline = useAppState((state) => state.isOnline);
  const {
    mutate,
    data: status,
    variables,
    isPending,
    isError,
  } = useMutation({
    async mutationFn(request: PurchaseRequest): Promise<PurchaseStatus | 'nothingToRestore'> {
      if (request !== 'restore') return purchaseProduct(request);
      return (await restorePurchases()) ? 'purchased' : 'nothingToRestore';
    },
  });

  function getNotice(): PurchaseFlow['notice'] {
    if (!isOnline || isError) return { tone: 'warning', ...PURCHASE_RESULT_TEXT.offline };
    if (!status || status === 'purchased') return null;
    return { tone: status === 'pending' ? 'info' : 'warning', ...PURCHASE_RESULT_TEXT[status] };
  }

  return {
    submitRequest(request) {
      if (isSignedIn)
        mutate(request, { onSuccess: (result) => result === 'purchased' && onPurchased?.() });
      else navigation.navigate('SignIn');
    },
    pendingRequest: isPending ? variables : null,
    isDisabled: isPending || !isOnline,
    notice: getNotice(),
  };
}
