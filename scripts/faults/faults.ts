import { MINUTE_MS } from '~/domain/time/units';
import type { OperatingSystem } from './OperatingSystem';
import type { FaultKind, Scenario } from './scenario';
import type { SimulatedUser } from './SimulatedUser';

interface FaultContext {
  system: OperatingSystem;
  user: SimulatedUser;
  scenario: Scenario;
}

interface Fault {
  startFault(context: FaultContext): void | Promise<void>;
  /** Without it, the fault lasts for the rest of the night. */
  endFault?(context: FaultContext): void | Promise<void>;
}

function defineCondition(name: keyof OperatingSystem['conditions']): Fault {
  return {
    startFault: ({ system }) => system.setCondition(name, true),
    endFault: ({ system }) => system.setCondition(name, false),
  };
}

function killApp({ system }: FaultContext): void {
  system.killApp();
}

export const FAULTS: Record<FaultKind, Fault> = {
  kill: { startFault: killApp },
  killAndRelaunch: { startFault: killApp, endFault: ({ user }) => user.checkApp() },
  killAndBackgroundLaunch: {
    startFault: killApp,
    endFault: ({ system }) => system.runBackgroundTask(),
  },
  stoppedTimers: {
    ...defineCondition('areTimersStopped'),
    async startFault({ system }) {
      await system.lockPhone();
      system.setCondition('areTimersStopped', true);
    },
  },
  microphoneStall: defineCondition('isMicrophoneStalled'),
  microphoneZeros: defineCondition('isMicrophoneZero'),
  phoneCall: { ...defineCondition('isOnCall'), startFault: ({ system }) => system.startCall() },
  playbackFailure: defineCondition('failsToPlay'),
  notificationsRevoked: {
    startFault({ system }) {
      system.devices.permissions.statuses.notifications = 'blocked';
    },
  },
  microphoneRevoked: {
    // Both platforms end the process when this permission is revoked.
    startFault({ system }) {
      system.devices.permissions.statuses.microphone = 'blocked';
      system.killApp();
    },
    endFault: ({ user }) => user.checkApp(),
  },
  fullDisk: defineCondition('isDiskFull'),
  clockChange: {
    startFault: ({ system, scenario }) => system.changeClock(scenario.clockChangeMin * MINUTE_MS),
  },
  timeZoneChange: {
    startFault({ system, scenario }) {
      system.devices.clock.timeZone = scenario.otherTimeZone;
    },
  },
  noNetwork: {
    startFault: ({ system }) => system.devices.network.setOnline(false),
    endFault: ({ system }) => system.devices.network.setOnline(true),
  },
};
