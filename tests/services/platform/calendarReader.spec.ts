import { getCalendars, listEvents } from 'expo-calendar';
import { createCalendarReader } from '~/services/platform/calendarReader';

jest.mock('expo-calendar', () => ({
  AttendeeStatus: { DECLINED: 'declined' },
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const IOS_CALENDAR = { id: 'work', title: '仕事', source: { name: 'iCloud' } };
const ANDROID_CALENDAR = { ...IOS_CALENDAR, ownerAccount: 'owner@example.com', isVisible: true };

async function readEvent({ attendees = [], ...fields } = {}, calendar = IOS_CALENDAR) {
  jest.mocked(getCalendars).mockResolvedValue([calendar]);
  jest.mocked(listEvents).mockResolvedValue([
    {
      id: 'meeting',
      title: '定例会議',
      startDate: '2027-01-15T08:00:00.000Z',
      endDate: '2027-01-15T09:00:00.000Z',
      location: '東京駅',
      notes: '資料持参',
      allDay: false,
      status: 'confirmed',
      getAttendees: async () => attendees,
      ...fields,
    },
  ]);
  const [event] = await createCalendarReader().listEvents(['work'], 1000, 2000);
  return event;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getCalendars).mockResolvedValue([IOS_CALENDAR]);
});

it('lists calendars with their account', async () => {
  expect(await createCalendarReader().listCalendars()).toEqual([
    { calendarId: 'work', title: '仕事', accountName: 'iCloud' },
  ]);
});

it('requests event calendars only, which needs no reminders permission', async () => {
  await createCalendarReader().listCalendars();

  expect(getCalendars).toHaveBeenCalledWith('event');
});

it('omits a hidden Android calendar', async () => {
  jest.mocked(getCalendars).mockResolvedValue([{ ...ANDROID_CALENDAR, isVisible: false }]);

  expect(await createCalendarReader().listCalendars()).toEqual([]);
});

it.each([[[]], [['deleted']]])('queries no events for the selection %j', async (calendarIds) => {
  await createCalendarReader().listEvents(calendarIds, 1000, 2000);

  expect(listEvents).not.toHaveBeenCalled();
});

it('queries the selected calendar for the range', async () => {
  await readEvent();

  expect(listEvents).toHaveBeenCalledWith(['work'], new Date(1000), new Date(2000));
});

it('queries one calendar at a time', async () => {
  const calls: string[] = [];
  jest.mocked(getCalendars).mockResolvedValue([ANDROID_CALENDAR, { id: 'family' }]);
  jest.mocked(listEvents).mockImplementation(async ([calendarId]) => {
    calls.push(`start ${calendarId}`);
    await Promise.resolve();
    calls.push(`end ${calendarId}`);
    return [];
  });

  await createCalendarReader().listEvents(['work', 'family'], 1000, 2000);

  expect(calls).toEqual(['start work', 'end work', 'start family', 'end family']);
});

it('converts an event', async () => {
  expect(await readEvent({ url: 'https://example.com/room' })).toEqual({
    calendarId: 'work',
    eventId: 'meeting',
    title: '定例会議',
    startAt: 1_800_000_000_000,
    endAt: 1_800_003_600_000,
    locationText: '東京駅',
    notes: '資料持参\nhttps://example.com/room',
    isAllDay: false,
    isCancelled: false,
    isDeclined: false,
  });
});

it('converts null text fields to empty strings', async () => {
  expect(await readEvent({ title: null, location: null, notes: null })).toMatchObject({
    title: '',
    locationText: '',
    notes: '',
  });
});

it('gives an edited Android occurrence the ID of its series', async () => {
  expect(await readEvent({ id: '52', originalId: '40' })).toMatchObject({ eventId: '40' });
});

it.each(['canceled', 'cancelled'])('treats the status %s as cancelled', async (status) => {
  expect(await readEvent({ status })).toMatchObject({ isCancelled: true });
});

it.each([
  [true, { status: 'declined', isCurrentUser: true }, IOS_CALENDAR],
  [false, { status: 'accepted', isCurrentUser: true }, IOS_CALENDAR],
  [false, { status: 'declined', isCurrentUser: false }, IOS_CALENDAR],
  [true, { status: 'declined', email: 'Owner@example.com' }, ANDROID_CALENDAR],
  [false, { status: 'declined', email: 'guest@example.com' }, ANDROID_CALENDAR],
  [false, { status: 'declined', email: null }, ANDROID_CALENDAR],
])('sets isDeclined to %s for the attendee %j', async (isDeclined, attendee, calendar) => {
  expect(await readEvent({ attendees: [attendee] }, calendar)).toMatchObject({ isDeclined });
});
