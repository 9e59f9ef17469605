import { isClipObsolete } from '~/domain/sleep/clips';
import type { Night } from '~/domain/sleep/night';
import type { Recording } from '~/domain/sleep/recording';
import { getSuggestionRange } from '~/domain/trends/suggestions';
import type { ControllerContext } from '~/features/controllerContext';

export interface ReportController {
  /** Loads the history that suggestions need, and returns the recording with its remaining clips. */
  openReport(night: Night): Recording | null;
  deleteReport(night: Night): void;
  /** Deletes expired clips and those of deleted nights, which completes an interrupted deletion. */
  deleteObsoleteClips(): void;
}

export function createReportController({
  services,
  nightRepository,
}: ControllerContext): ReportController {
  const { clipStore, clock } = services;

  function deleteObsoleteClips(): void {
    const sessionIds = new Set(nightRepository.listRecordingIds());
    for (const fileName of clipStore.listClips()) {
      if (isClipObsolete(fileName, sessionIds, clock.getNow())) clipStore.deleteClip(fileName);
    }
  }

  return {
    openReport(night) {
      nightRepository.loadNightsSince(getSuggestionRange(night).startDate);
      const recording = nightRepository.readRecording(night.id);
      if (!recording) return null;
      const fileNames = new Set<string | null>(clipStore.listClips());
      const events = recording.events
        .map((event) => (fileNames.has(event.clipPath) ? event : { ...event, clipPath: null }))
        .sort((left, right) => left.at - right.at);
      return { ...recording, events };
    },
    deleteReport(night) {
      nightRepository.deleteNight(night);
      deleteObsoleteClips();
    },
    deleteObsoleteClips,
  };
}
