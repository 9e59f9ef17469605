import type { MicrophoneInput } from '~/domain/audio/types';
import type { BackgroundAudio, BackgroundAudioOptions } from '~/services/audio';

export class FakeBackgroundAudio implements BackgroundAudio {
  readonly levelOffsetDb = 90;
  session: BackgroundAudioOptions | null = null;
  isCapturing = false;
  /** True simulates a phone call, during which no input and no heartbeat arrives. */
  isInterrupted = false;

  async startSession(options: BackgroundAudioOptions): Promise<void> {
    this.session = options;
    await this.restartCapture();
  }

  async restartCapture(): Promise<void> {
    this.isCapturing = Boolean(this.session?.onInput);
  }

  async stopCapture(): Promise<void> {
    this.isCapturing = false;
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
}
