import { emailSchema } from '@contracts/auth';
import { FREE_ENTITLEMENT } from '~/domain/entitlement/entitlement';
import type { ControllerContext } from '~/features/controllerContext';
import type { NotificationController } from '~/features/notifications/notificationController';
import type { ReportController } from '~/features/report/reportController';
import type { SessionController } from '~/features/session/sessionController';
import { isUnexpectedError } from '~/services/api/ApiError';
import type { AppState } from '~/state/appStore';
import { requestRoute } from '~/state/routeRequests';

export interface AccountController {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Succeeds offline too; the server's session then lapses at its expiry. */
  signOut(): Promise<void>;
  /** Rejects, and keeps the session, when the server does not confirm the deletion. */
  deleteAccount(): Promise<void>;
  /** Removes every record, clip and notification, and the token. */
  deleteLocalData(): Promise<void>;
}

interface AccountDependencies {
  notificationController: NotificationController;
  reportController: ReportController;
  sessionController: SessionController;
}

const SIGNED_OUT_STATE: Partial<AppState> = {
  account: null,
  entitlement: FREE_ENTITLEMENT,
  expiryNotice: null,
  butlerPlan: null,
  butlerStatus: 'idle',
};

export function createAccountController(
  { services, store }: ControllerContext,
  { notificationController, reportController, sessionController }: AccountDependencies,
): AccountController {
  const { api, tokenStore, logError } = services;

  api.subscribeToSessionExpiry(() => {
    const { account } = store.getState();
    if (!account?.isSignedIn) return;
    store.updateState({ account: { ...account, isSignedIn: false } });
    requestRoute(store, { kind: 'signIn' });
  });

  return {
    requestCode: (email) => api.requestCode(email),
    async signIn(typedEmail, code) {
      await tokenStore.writeToken(await api.verifyCode(typedEmail, code));
      const email = emailSchema.parse(typedEmail);
      if (email !== store.getState().account?.email) store.updateState(SIGNED_OUT_STATE);
      store.updateState({ account: { email, isSignedIn: true } });
    },
    async signOut() {
      store.updateState(SIGNED_OUT_STATE);
      await api.deleteSession().catch((error) => {
        if (isUnexpectedError(error)) logError('Failed to delete the session', error);
      });
    },
    async deleteAccount() {
      await api.deleteAccount();
      store.updateState(SIGNED_OUT_STATE);
      await tokenStore.deleteToken();
    },
    async deleteLocalData() {
      await tokenStore.deleteToken();
      // An alarm can start to ring during the deletion, and would have no Stop after the reset.
      sessionController.finishSession();
      // The IDs outlive the reset until the sync below has cancelled their notifications.
      const { scheduledNotifications } = store.getState();
      store.resetState();
      store.updateState({ scheduledNotifications });
      await notificationController.syncNotifications();
      reportController.deleteObsoleteClips();
    },
  };
}
