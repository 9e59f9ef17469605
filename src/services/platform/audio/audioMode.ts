import { setAudioModeAsync } from 'expo-audio';

/** Every field is passed, because an omitted field is reset. */
function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    allowsBackgroundRecording: allowsRecording,
    // Other apps cannot pause a mixing session, and iOS can activate it in the background.
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
  });
}

export function setPlaybackMode(): Promise<void> {
  return setAudioMode(false);
}

export function setCaptureMode(): Promise<void> {
  return setAudioMode(true);
}
