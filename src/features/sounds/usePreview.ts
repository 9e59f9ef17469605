import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SoundId } from '~/domain/sound/catalog';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';

interface Preview {
  /** The sound ID or clip file name that is playing. */
  previewId: string | null;
  toggleSound: (soundId: SoundId) => void;
  toggleClip: (fileName: string) => void;
}

/** Stops a preview or a test ring when the screen loses focus. */
export function useStopPreviewOnBlur(): void {
  const { previewController } = useRuntime();
  useFocusEffect(useCallback(() => previewController.stopPreview, [previewController]));
}

export function usePreview(): Preview {
  const { playSound, playClip, stopPreview } = useRuntime().previewController;
  const runAction = useActionRunner();
  const previewId = useAppState((state) => state.previewId);
  useStopPreviewOnBlur();

  return {
    previewId,
    toggleSound: (soundId) =>
      runAction(previewId === soundId ? stopPreview : () => playSound(soundId)),
    toggleClip: (fileName) =>
      runAction(previewId === fileName ? stopPreview : () => playClip(fileName)),
  };
}
