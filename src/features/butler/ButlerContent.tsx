import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Button } from '~/components/controls/Button';
import { Footnote } from '~/components/Footnote';
import { ScreenTitle } from '~/components/layout/ScreenTitle';
import { LoadingState } from '~/components/LoadingState';
import { Notice } from '~/components/Notice';
import { SignInNotice } from '~/features/account/SignInNotice';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ACCOUNT_TEXT } from '~/locale/account';
import { BUTLER_TEXT } from '~/locale/butler';
import { COMMON_TEXT, TAB_NAMES } from '~/locale/common';
import { formatDate } from '~/locale/format';
import { selectDisplayTime, selectServerAccess } from '~/state/selectors';
import { ButlerPlanView } from './ButlerPlanView';
import { getButlerDate } from './butlerRequest';
import { isMorningInProgress, selectCurrentButlerPlan } from './butlerViewModel';

/** Renews the plan whenever the tab gains focus, except during the morning that it covers. */
export function ButlerContent(): ReactNode {
  const { generatePlan } = useRuntime().butlerController;
  const plan = useAppState(selectCurrentButlerPlan);
  const status = useAppState((state) => state.butlerStatus);
  const serverAccess = useAppState(selectServerAccess);
  const isMorning = useAppState(
    (state) => plan !== null && isMorningInProgress(plan, selectDisplayTime(state)),
  );
  const date = useAppState((state) => getButlerDate(selectDisplayTime(state)));
  const canGenerate = serverAccess === 'available' && !isMorning;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && canGenerate) void generatePlan({ isRegeneration: false });
  }, [isFocused, canGenerate, date, generatePlan]);

  const retryAction = {
    label: COMMON_TEXT.retry,
    onPress: () => generatePlan({ isRegeneration: false }),
  };
  return (
    <>
      <ScreenTitle
        title={TAB_NAMES.Butler}
        subtitle={BUTLER_TEXT.subtitle(formatDate(plan?.date ?? date))}
      />
      {serverAccess === 'signedOut' && <SignInNotice message={ACCOUNT_TEXT.signInReason} />}
      {serverAccess === 'offline' && (
        <Notice tone="warning" icon="offline" {...BUTLER_TEXT.needsConnection} />
      )}
      {canGenerate && status === 'failed' && (
        <Notice
          tone="warning"
          icon="offline"
          {...BUTLER_TEXT.needsConnection}
          action={retryAction}
        />
      )}
      {!plan && status === 'loading' && <LoadingState label={BUTLER_TEXT.generating} />}
      {plan && <ButlerPlanView plan={plan} />}
      {plan && canGenerate && (
        <Button
          variant="tinted"
          icon="refresh"
          label={BUTLER_TEXT.regenerate}
          isBusy={status === 'loading'}
          onPress={() => generatePlan({ isRegeneration: true })}
        />
      )}
      <Footnote>{COMMON_TEXT.nonMedicalNotice}</Footnote>
    </>
  );
}
