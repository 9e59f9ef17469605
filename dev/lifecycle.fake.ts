import type { Lifecycle, LifecycleState } from '~/services/device';
import { createEmitter, type Unsubscribe } from '~/services/subscription';

export class FakeLifecycle implements Lifecycle {
  private state: LifecycleState = 'active';
  private readonly changes = createEmitter<LifecycleState>();

  getState(): LifecycleState {
    return this.state;
  }

  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.changes.emit(state);
  }
}
