import { type AppRuntime, createAppRuntime } from '~/runtime';
import { createApiClient } from '~/services/api/apiClient';
import type { Services } from '~/services/services';
import { FakeBackend } from './backend.fake';
import { FakeBilling } from './billing.fake';
import type { FakeDevices } from './devices.fake';

/** The fakes of one phone, on which the real runtime can be launched, killed and launched again. */
export class SimulatedPhone {
  readonly devices: FakeDevices;
  readonly backend: FakeBackend;
  readonly billing: FakeBilling;
  private appProcess = new AbortController();

  constructor(devices: FakeDevices) {
    this.devices = devices;
    this.backend = new FakeBackend(devices);
    this.billing = new FakeBilling(devices.clock);
  }

  /** Kills the previous process, if it still runs. */
  launchApp(): AppRuntime {
    this.killApp();
    this.appProcess = new AbortController();
    const { signal } = this.appProcess;
    const api = createApiClient(this.backend.createHttpClient(), this.devices.tokenStore);
    const services: Services = { ...this.devices, api, billing: this.billing };
    const boundServices = Object.entries(services)
      .filter(([, service]) => typeof service === 'object')
      .map(([name, service]) => [name, bindToProcess(service, signal)]);
    const runtime = createAppRuntime({ ...services, ...Object.fromEntries(boundServices) });
    if (!runtime) throw new Error('createAppRuntime returned null: the storage has a newer schema');
    return runtime;
  }

  /** Storage, notifications, brightness and volume outlive the process; audio does not. */
  killApp(): void {
    const { backgroundAudio, keepAwake } = this.devices;
    this.appProcess.abort();
    this.devices.stopPlayers();
    void backgroundAudio.stopSession();
    void keepAwake.releaseLock();
  }
}

/** After `signal` aborts, subscriptions end and every call has no effect and never settles. */
function bindToProcess(service: object, signal: AbortSignal): object {
  return new Proxy(service, {
    get(target, name) {
      const member = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...parameters: unknown[]) => {
        if (signal.aborted) return new Promise(() => undefined);
        const result = member.apply(target, parameters);
        if (String(name).startsWith('subscribeTo')) signal.addEventListener('abort', result);
        return result;
      };
    },
  });
}
