import type { MicrophoneInput } from '~/domain/audio/types';
import type { BackgroundAudio, BackgroundAudioOptions } from '~/services/audio';
import { createEmitter, type Unsubscribe } from '~/services/subscription';

export class FakeBackgroundAudio implements BackgroundAudio {
  readonly levelOffsetDb = 90;
  session: BackgroundAudioOptions | null = null;
  isCapturing = false;
  /** True simulates a phone call, during which no input and no heartbeat arrives. */
  isInterrupted = false;
  /** True simulates a revoked microphone permission. */
  failsToCapture = false;
  private readonly captureChanges = createEmitter();

  async startSession(options: BackgroundAudioOptions): Promise<void> {
    this.session = options;
    this.isCapturing = false;
    await this.restartCapture();
  }

  async restartCapture(): Promise<void> {
    if (!this.session?.onInput) return;
    await this.changeCapture(!this.failsToCapture);
    if (this.failsToCapture) throw new Error('Capture failed because failsToCapture is true');
  }

  stopCapture(): Promise<void> {
    return this.changeCapture(false);
  }

  async stopSession(): Promise<void> {
    this.session = null;
    this.isCapturing = false;
  }

  emitInput(input: MicrophoneInput): void {
    if (this.isCapturing && !this.isInterrupted) this.session?.onInput?.(input);
  }

  emitHeartbeat(): void {
    if (!this.isInterrupted) this.session?.onHeartbeat();
  }

  /** Reports each start and stop of capture, which on iOS stops every player. */
  subscribeToCaptureChanges(listener: () => void): Unsubscribe {
    return this.captureChanges.subscribe(listener);
  }

  private async changeCapture(isCapturing: boolean): Promise<void> {
    this.isCapturing = isCapturing;
    // The native change completes after the caller's synchronous code.
    await Promise.resolve();
    this.captureChanges.emit();
  }
}
