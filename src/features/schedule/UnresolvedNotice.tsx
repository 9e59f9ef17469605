import type { ReactNode } from 'react';
import type { ButtonAction } from '~/components/controls/Button';
import type { IconName } from '~/components/iconNames';
import { Notice } from '~/components/Notice';
import type { Tone } from '~/components/tones';
import type { EventPlan } from '~/domain/departure/eventPlan';
import { getUnresolvedReason, type UnresolvedReason } from '~/domain/departure/planState';
import { useAppState } from '~/hooks/useRuntime';
import { UNRESOLVED_TEXT } from '~/locale/schedule';
import { selectServerAccess } from '~/state/selectors';

const APPEARANCE_BY_REASON: Record<UnresolvedReason, { tone: Tone; icon: IconName }> = {
  noLocation: { tone: 'info', icon: 'add' },
  ambiguous: { tone: 'info', icon: 'search' },
  notFound: { tone: 'info', icon: 'add' },
  noHome: { tone: 'info', icon: 'home' },
  signedOut: { tone: 'info', icon: 'info' },
  no_route: { tone: 'warning', icon: 'warning' },
  no_service: { tone: 'warning', icon: 'transit' },
  unreachable: { tone: 'warning', icon: 'offline' },
  pending: { tone: 'neutral', icon: 'clock' },
};

interface UnresolvedNoticeProps {
  plan: EventPlan;
  actions?: Partial<Record<UnresolvedReason, ButtonAction>>;
}

/** Says why a trip has no departure time, and what to do about it. */
export function UnresolvedNotice({ plan, actions }: UnresolvedNoticeProps): ReactNode {
  const reason = getUnresolvedReason(plan, useAppState(selectServerAccess));
  return (
    <Notice
      {...APPEARANCE_BY_REASON[reason]}
      {...UNRESOLVED_TEXT[reason]}
      action={actions?.[reason]}
    />
  );
}
