import { AudioModule, AudioQuality, IOSOutputFormat } from 'expo-audio';
import type { AudioRecorder } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getCaptureSampleRate } from './pcmStream';

/** The recording is never read, so the bit rate is low. */
const BIT_RATE = 32_000;
const IOS_FORMAT = { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MIN };
const ANDROID_FORMAT = { outputFormat: 'mpeg4', audioEncoder: 'aac' };

function deleteRecording(uri: string | null): void {
  if (!uri) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Also stops the recording and Android's microphone service. */
export function releaseRecorder(recorder: AudioRecorder): void {
  const { uri } = recorder;
  recorder.removeAllListeners('recordingStatusUpdate');
  recorder.release();
  deleteRecording(uri);
}

function createRecorder(): AudioRecorder {
  // The native constructor takes the options of its platform at the top level.
  return new AudioModule.AudioRecorder({
    extension: '.m4a',
    sampleRate: getCaptureSampleRate(),
    numberOfChannels: 1,
    bitRate: BIT_RATE,
    isMeteringEnabled: true,
    ...(Platform.OS === 'ios' ? IOS_FORMAT : ANDROID_FORMAT),
  });
}

/** On Android 13 and later this rejects without the notification permission. */
export async function startRecorder(): Promise<AudioRecorder> {
  const recorder = createRecorder();
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    // The recorder keeps its open file descriptor, and no audio remains if the process is killed.
    deleteRecording(recorder.uri);
    return recorder;
  } catch (error) {
    releaseRecorder(recorder);
    throw error;
  }
}
