import { z } from 'zod';
import { forecastSchema } from '@contracts/weather';
import { commuteSchema } from '~/domain/departure/commute';
import { savedPlaceSchema } from '~/domain/departure/places';
import { planRecordSchema } from '~/domain/departure/planRecord';
import { NO_TRIP_CHOICES, tripChoicesSchema } from '~/domain/departure/tripChoices';
import { defineCollectionField, defineRecordField, defineTransientField } from '~/state/fields';

const calendarLinkSchema = z.object({
  calendarId: z.string(),
  title: z.string(),
  accountName: z.string(),
  selected: z.boolean(),
});

const homeForecastSchema = z.object({ forecast: forecastSchema.nullable(), fetchedAt: z.number() });

export const SCHEDULE_SLICE = {
  calendarLinks: defineRecordField('calendarLinks', z.array(calendarLinkSchema), []),
  hasCalendarFailure: defineTransientField(false),
  planRecords: defineCollectionField('plan/', planRecordSchema),
  tripChoices: defineRecordField('tripChoices', tripChoicesSchema, NO_TRIP_CHOICES),
  savedPlaces: defineCollectionField('savedPlace/', savedPlaceSchema),
  commute: defineRecordField('commute', commuteSchema.nullable(), null),
  homeForecast: defineRecordField('homeForecast', homeForecastSchema.nullable(), null),
};
