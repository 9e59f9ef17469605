import { type AccountController, createAccountController } from './account/accountController';
import { type AlarmController, createAlarmController } from './alarm/alarmController';
import { type ButlerController, createButlerController } from './butler/butlerController';
import type { ControllerContext } from './controllerContext';
import {
  createNotificationController,
  type NotificationController,
} from './notifications/notificationController';
import {
  createPermissionController,
  type PermissionController,
} from './permissions/permissionController';
import { createPlaceController, type PlaceController } from './places/placeController';
import {
  createEntitlementController,
  type EntitlementController,
} from './premium/entitlementController';
import { createReportController, type ReportController } from './report/reportController';
import { createMonitorController, type MonitorController } from './schedule/monitorController';
import { createPlanController, type PlanController } from './schedule/planController';
import { createScheduleController, type ScheduleController } from './schedule/scheduleController';
import { createRinger } from './session/ringer';
import { createSessionController, type SessionController } from './session/sessionController';
import { createSettingsController, type SettingsController } from './settings/settingsController';
import { type AmbientController, createAmbientController } from './sounds/ambientController';
import { createPreviewController, type PreviewController } from './sounds/previewController';

export interface Controllers {
  accountController: AccountController;
  alarmController: AlarmController;
  ambientController: AmbientController;
  butlerController: ButlerController;
  entitlementController: EntitlementController;
  monitorController: MonitorController;
  notificationController: NotificationController;
  permissionController: PermissionController;
  placeController: PlaceController;
  planController: PlanController;
  previewController: PreviewController;
  reportController: ReportController;
  scheduleController: ScheduleController;
  sessionController: SessionController;
  settingsController: SettingsController;
}

export function createControllers(context: ControllerContext): Controllers {
  const entitlementController = createEntitlementController(context);
  const notificationController = createNotificationController(context);
  const permissionController = createPermissionController(context);
  const reportController = createReportController(context);
  const scheduleController = createScheduleController(context);
  const ringer = createRinger(context);
  const ambientController = createAmbientController(context, entitlementController);
  const previewController = createPreviewController(context, ringer);
  const sessionController = createSessionController(context, {
    ringer,
    ambientController,
    previewController,
  });

  return {
    accountController: createAccountController(context, {
      notificationController,
      reportController,
      sessionController,
    }),
    alarmController: createAlarmController(context),
    ambientController,
    butlerController: createButlerController(context, entitlementController),
    entitlementController,
    monitorController: createMonitorController(context, {
      scheduleController,
      entitlementController,
    }),
    notificationController,
    permissionController,
    placeController: createPlaceController(context, permissionController),
    planController: createPlanController(context, scheduleController),
    previewController,
    reportController,
    scheduleController,
    sessionController,
    settingsController: createSettingsController(context),
  };
}
