import { convertToPcm } from '@dev/audio/signals';
import type { PcmBuffer } from '~/domain/audio/types';

const BUFFER_LENGTH = 4096;
const UNPROCESSED_AUDIO = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

/** Delivers the computer's microphone as PCM, so that live sound reaches the real detector. */
export class BrowserMicrophone {
  private capture: { stream: MediaStream; context: AudioContext } | null = null;
  private readonly onInput: (input: PcmBuffer) => void;

  constructor(onInput: (input: PcmBuffer) => void) {
    this.onInput = onInput;
  }

  isOpen(): boolean {
    return this.capture !== null;
  }

  toggleCapture(): Promise<void> {
    return this.capture ? this.stopCapture() : this.startCapture();
  }

  private async startCapture(): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
    const context = new AudioContext();
    const processor = context.createScriptProcessor(BUFFER_LENGTH, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) =>
      this.onInput({
        samples: convertToPcm(inputBuffer.getChannelData(0)),
        sampleRate: context.sampleRate,
      });
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
    this.capture = { stream, context };
  }

  private async stopCapture(): Promise<void> {
    this.capture?.stream.getTracks().forEach((track) => track.stop());
    await this.capture?.context.close();
    this.capture = null;
  }
}
