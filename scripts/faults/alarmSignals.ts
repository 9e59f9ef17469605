import type { OperatingSystem } from './OperatingSystem';

/** The alarm player playing, or the delivery of an alarm notification. */
export interface AlarmSignal {
  source: string;
  alarmIds: string[];
  isAudible: boolean;
}

/** Returns a function that lists the signals since its previous call. */
export function createSignalReader(system: OperatingSystem): () => AlarmSignal[] {
  const { alarmPlayer, backgroundAudio, notifier, systemVolume } = system.devices;
  const alarmIdsBySession = new Map<string, string[]>();
  const deliveries: { id: string; isAudible: boolean }[] = [];

  notifier.subscribeToDeliveries(({ id, options }) => {
    const isMuted = system.isIos && backgroundAudio.isCapturing && !backgroundAudio.isInterrupted;
    if (options?.kind === 'alarm') deliveries.push({ id, isAudible: !isMuted });
  });

  return () => {
    const session = system.getRunningSession();
    const rungAlarmIds = session?.occurrences.map(({ alarmId }) => alarmId) ?? [];
    if (session) alarmIdsBySession.set(session.id, rungAlarmIds);

    const signals = deliveries.splice(0).map(({ id, isAudible }) => {
      const [, , ownerId] = id.split('/');
      return { source: id, alarmIds: alarmIdsBySession.get(ownerId) ?? [ownerId], isAudible };
    });
    if (!alarmPlayer.playback) return signals;
    const isAudible = alarmPlayer.playback.volume * systemVolume.volume > 0;
    return [...signals, { source: 'alarmPlayer', alarmIds: rungAlarmIds, isAudible }];
  };
}
