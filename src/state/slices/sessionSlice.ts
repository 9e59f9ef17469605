import { z } from 'zod';
import { sleepSessionSchema } from '~/domain/session/sleepSession';
import type { Night } from '~/domain/sleep/night';
import type { AmbientSoundId } from '~/domain/sound/catalog';
import { defineRecordField, defineTransientField } from '~/state/fields';

export const SESSION_SLICE = {
  session: defineRecordField('session', sleepSessionSchema.nullable(), null),
  /** The levels to restore. They are stored, so that a relaunch after a kill restores them too. */
  previousBrightness: defineRecordField('previousBrightness', z.number().nullable(), null),
  previousVolume: defineRecordField('previousVolume', z.number().nullable(), null),
  isMicrophoneStalled: defineTransientField(false),
  isTestRinging: defineTransientField(false),
  playingAmbientId: defineTransientField<AmbientSoundId | null>(null),
  /** The sound ID or clip file name that the preview player plays. */
  previewId: defineTransientField<string | null>(null),
  /** The nights that the night repository has loaded, newest first. */
  nights: defineTransientField<Night[]>([]),
  hasOlderNights: defineTransientField(false),
};
