import type { Network } from '~/services/device';
import { createEmitter, type Unsubscribe } from '~/services/subscription';

export class FakeNetwork implements Network {
  isOnline = true;
  private readonly changes = createEmitter<boolean>();

  async checkIsOnline(): Promise<boolean> {
    return this.isOnline;
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }

  assertOnline(): void {
    if (!this.isOnline) throw new Error('The request failed because isOnline is false');
  }
}
