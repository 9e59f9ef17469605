import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { Notice } from '~/components/Notice';
import type { Endpoint } from '~/domain/departure/places';
import { PermissionNotice } from '~/features/permissions/PermissionNotice';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { PERMISSION_TEXT } from '~/locale/permissions';
import { PLACE_TEXT } from '~/locale/places';

export function CurrentPositionButton({
  onLocate,
}: {
  onLocate: (endpoint: Endpoint) => void;
}): ReactNode {
  const { placeController } = useRuntime();
  const isBlocked = useAppState((state) => state.permissions.location === 'blocked');
  const request = useMutation({ mutationFn: placeController.locateDevice });
  const isRefused = isBlocked || request.data === null;

  return (
    <>
      {!isBlocked && (
        <Button
          variant="tinted"
          icon="location"
          label={PLACE_TEXT.useCurrentPosition}
          isBusy={request.isPending}
          onPress={() =>
            request.mutate(undefined, { onSuccess: (endpoint) => endpoint && onLocate(endpoint) })
          }
        />
      )}
      {isRefused && <PermissionNotice kind="location" tone="neutral" />}
      {request.isError && (
        <Notice
          tone="warning"
          title={PLACE_TEXT.positionFailureTitle}
          message={PERMISSION_TEXT.location.missingMessage}
        />
      )}
    </>
  );
}
