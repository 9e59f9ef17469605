import { files, resetFileSystem } from './expoFileSystemMock';

/** Every native call of the mocked expo-audio, in order. */
export const nativeCalls: string[] = [];
/** Calls that throw. */
export const failingCalls = new Set<string>();
export const players: AudioPlayer[] = [];
export const recorders: AudioRecorder[] = [];
export const streams: AudioStream[] = [];

export function clearNativeCalls() {
  nativeCalls.length = 0;
}

export function resetAudioMock() {
  [nativeCalls, players, recorders, streams].forEach((list) => (list.length = 0));
  failingCalls.clear();
  resetFileSystem();
}

function recordCall(name: string) {
  nativeCalls.push(name);
  if (failingCalls.has(name)) throw new Error(`${name} failed`);
}

/** Each mocked class has one event, so listeners are not keyed by event name. */
class SharedObject {
  private listeners = new Set<(event: object) => void>();
  private isReleased = false;

  constructor(
    private className: string,
    readonly options: object,
  ) {}

  protected callNative(method: string) {
    if (this.isReleased) throw new Error(`${this.className}.${method} called after release`);
    recordCall(`${this.className}.${method}`);
  }
  addListener(_eventName: string, listener: (event: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  removeAllListeners() {
    this.listeners.clear();
  }
  emitEvent(event: object) {
    [...this.listeners].forEach((listener) => listener(event));
  }
  release() {
    this.callNative('release');
    this.isReleased = true;
  }
}

class AudioPlayer extends SharedObject {
  playing = false;
  loop = false;
  volume = 1;
  currentTime = 0;
  currentStatus = { playbackState: 'ready' };

  constructor(
    readonly source: unknown,
    options: object,
  ) {
    super('player', options);
    players.push(this);
  }
  play() {
    this.callNative('play');
    this.playing = true;
  }
  pause() {
    this.callNative('pause');
    this.playing = false;
  }
  replace() {
    this.callNative('replace');
  }
  remove() {
    this.callNative('remove');
  }
  setActiveForLockScreen() {
    this.callNative('setActiveForLockScreen');
  }
}

class AudioRecorder extends SharedObject {
  uri = `file:///cache/recording-${recorders.length}.m4a`;
  status = { canRecord: true, durationMillis: 0, metering: -160 };

  constructor(options: object) {
    super('recorder', options);
    recorders.push(this);
  }
  async prepareToRecordAsync() {
    this.callNative('prepare');
    files.set(this.uri, new Uint8Array());
  }
  record() {
    this.callNative('record');
  }
  pause() {
    this.callNative('pause');
  }
  getStatus() {
    return { ...this.status };
  }
}

class AudioStream extends SharedObject {
  constructor(options: object) {
    super('stream', options);
    streams.push(this);
  }
  async start() {
    this.callNative('start');
  }
  stop() {
    this.callNative('stop');
  }
}

export const AudioModule = { AudioRecorder, AudioStream };
export const AudioQuality = { MIN: 0 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export function createAudioPlayer(source: unknown, options: object) {
  return new AudioPlayer(source, options);
}

export const setAudioModeAsync = jest.fn(async ({ allowsRecording }) =>
  recordCall(allowsRecording ? 'mode.capture' : 'mode.playback'),
);
