import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import type { Tone } from '~/components/tones';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { OPEN_SYSTEM_SETTINGS_TEXT, PERMISSION_TEXT } from '~/locale/permissions';
import type { PermissionKind } from '~/services/permissions';

interface PermissionNoticeProps {
  kind: PermissionKind;
  tone?: Tone;
  /** Replaces the general consequence with the one for this screen. */
  message?: string;
}

/** Explains a missing permission, and offers the prompt or the system settings. */
export function PermissionNotice({
  kind,
  tone = 'warning',
  message,
}: PermissionNoticeProps): ReactNode {
  const { permissionController } = useRuntime();
  const runAction = useActionRunner();
  const status = useAppState((state) => state.permissions[kind]);
  if (status === undefined || status === 'granted') return null;

  const text = PERMISSION_TEXT[kind];
  return (
    <Notice
      tone={tone}
      icon={kind}
      title={text.missingTitle}
      message={message ?? text.missingMessage}
      action={{
        label: status === 'blocked' ? OPEN_SYSTEM_SETTINGS_TEXT : text.allow,
        onPress: () => runAction(() => permissionController.requestPermission(kind)),
      }}
    />
  );
}
