import type { PanelSection } from '@dev/panel/types';
import { listSampleEvents, listSampleMeetings } from '@dev/samples/sampleEvents';
import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import { DAY_MS, MINUTE_MS } from '~/domain/time/units';
import { formatFullDateTime, formatPercent } from '~/locale/format';
import type { AppRuntime } from '~/runtime';
import { getCurrentTime } from '~/services/clock';
import { PERMISSION_KINDS, type PermissionStatus } from '~/services/permissions';
import type { ClockDriver } from './ClockDriver';
import type { PreviewDevices } from './PreviewDevices';

const NEXT_PERMISSION_STATUS: Record<PermissionStatus, PermissionStatus> = {
  requestable: 'granted',
  granted: 'blocked',
  blocked: 'requestable',
};

function buildClockSection({ clock }: PreviewDevices, driver: ClockDriver): PanelSection {
  return {
    title: `Clock (replays a night as PCM; stops at a ring)\n${formatFullDateTime(clock.getNow(), clock.getTimeZone())}`,
    controls: [
      ...[1, 15, 60].map((minutes) => ({
        label: `+${minutes} min`,
        runAction: () => driver.advanceTo(clock.getNow() + minutes * MINUTE_MS),
      })),
      ...['23:00', '04:00', '12:00', '17:00'].map((wallTime) => ({
        label: `To ${wallTime}`,
        runAction: () => driver.advanceToWallTime(wallTime),
      })),
      { label: 'To the ring', runAction: () => driver.advanceTo(clock.getNow() + DAY_MS) },
    ],
  };
}

function buildDeviceSection(devices: PreviewDevices, driver: ClockDriver): PanelSection {
  const { battery, brightness, lifecycle, network, systemVolume } = devices;
  const isBackground = lifecycle.getState() === 'background';
  const isBatteryLow = battery.status.isUnplugged;
  return {
    title: `Device (brightness ${formatPercent(brightness.level)}, volume ${formatPercent(systemVolume.volume)})`,
    controls: [
      {
        label: 'Offline',
        isOn: !network.isOnline,
        runAction: () => network.setOnline(!network.isOnline),
      },
      {
        label: 'Background',
        isOn: isBackground,
        runAction: () => lifecycle.setState(isBackground ? 'active' : 'background'),
      },
      {
        label: 'Low battery',
        isOn: isBatteryLow,
        runAction: () => {
          battery.status = { level: isBatteryLow ? 0.8 : 0.12, isUnplugged: !isBatteryLow };
        },
      },
      {
        label: 'Browser microphone',
        isOn: driver.microphone.isOpen(),
        runAction: () => driver.microphone.toggleCapture(),
      },
    ],
  };
}

function buildPermissionSection({ permissions, lifecycle }: PreviewDevices): PanelSection {
  return {
    title: 'Permissions',
    controls: PERMISSION_KINDS.map((kind) => ({
      label: `${kind}: ${permissions.statuses[kind]}`,
      isOn: permissions.statuses[kind] === 'granted',
      runAction: () => {
        permissions.statuses[kind] = NEXT_PERMISSION_STATUS[permissions.statuses[kind]];
        lifecycle.setState('active');
      },
    })),
  };
}

function buildCalendarSection(
  { calendar, clock }: PreviewDevices,
  runtime: AppRuntime,
): PanelSection {
  const time = getCurrentTime(clock);
  function setEvents(events: CalendarEvent[]): Promise<void> {
    calendar.events = events;
    return runtime.scheduleController.refreshSchedule();
  }
  return {
    title: 'Calendar',
    controls: [
      { label: 'Sample events', runAction: () => setEvents(listSampleEvents(time)) },
      ...[0, 2, 200].map((eventCount) => ({
        label: `${eventCount} events`,
        runAction: () => setEvents(listSampleMeetings(time, eventCount)),
      })),
    ],
  };
}

function buildNotificationSection({ notifier }: PreviewDevices): PanelSection {
  return {
    title: `Notifications (${notifier.listPendingNotifications().length} pending; tap a delivered one)`,
    controls: notifier.displayedNotifications.map(({ id, title }) => ({
      label: title,
      runAction: () => notifier.tapNotification(id),
    })),
  };
}

/** The controls of the fakes that only the browser preview has. */
export function listPreviewSections(
  runtime: AppRuntime,
  devices: PreviewDevices,
  driver: ClockDriver,
): PanelSection[] {
  return [
    buildClockSection(devices, driver),
    buildNotificationSection(devices),
    buildDeviceSection(devices, driver),
    buildPermissionSection(devices),
    buildCalendarSection(devices, runtime),
  ];
}
