import type { TravelMode } from '@contracts/travel';
import type { Forecast } from '@contracts/weather';
import {
  buildAllDayEvent,
  buildEvent,
  buildForecast,
  buildOuting,
  buildTestPlan,
  getTask,
  listKeys,
  renderMarkdown,
} from './butlerFixtures';

/** Returns the keys that the first ten regenerations offer. */
function listOfferedKeys(options: Parameters<typeof buildTestPlan>[0]) {
  return [...Array(10).keys()].flatMap((regenerationCount) =>
    listKeys(buildTestPlan({ ...options, regenerationCount })),
  );
}

describe('tasks for events', () => {
  it('gives an empty day a short plan', () => {
    expect(listKeys(buildTestPlan())).toEqual([
      'chargePhone',
      'stretchBeforeBed',
      'lightsOut',
      'brightenRoom',
      'drinkWater',
      'getDressed',
      'eatBreakfast',
      'finishGrooming',
    ]);
  });

  it('renders a title full of markdown as plain text', () => {
    const plan = buildTestPlan({ events: [buildOuting('**歯医者** [地図](x)', '10:00', '09:30')] });

    expect(renderMarkdown(getTask(plan, 'packInsuranceCard').note)).toContain(
      '<strong>10:00</strong>に「**歯医者** [地図](x)」のご予定です。',
    );
  });

  it('lists a task once when two events need it', () => {
    const events = [buildOuting('歯医者', '10:00', '09:30'), buildOuting('眼科', '15:00', '14:30')];

    expect(
      listKeys(buildTestPlan({ events })).filter((key) => key === 'packInsuranceCard'),
    ).toHaveLength(1);
  });

  it('suggests nothing to eat or drink before a health checkup', () => {
    const keys = listOfferedKeys({ events: [buildOuting('健康診断', '10:00', '09:00')] });

    expect(keys.filter((key) => /breakfast|drink/i.test(key))).toEqual([]);
  });

  it('suggests nothing to eat or drink when the title asks for fasting', () => {
    const keys = listOfferedKeys({
      events: [buildOuting('内科（朝ごはん抜き）', '10:00', '09:00')],
      forecast: buildForecast({ maxTemperatureC: 33 }),
    });

    expect(keys.filter((key) => /breakfast|drink/i.test(key))).toEqual([]);
  });

  it('makes the lunch box that the title of an outing mentions', () => {
    expect(listKeys(buildTestPlan({ events: [buildAllDayEvent('遠足（お弁当）')] }))).toContain(
      'makeLunchBox',
    );
  });

  it('checks the boarding pass before an overseas trip', () => {
    expect(listKeys(buildTestPlan({ events: [buildAllDayEvent('台湾旅行')] }))).toContain(
      'checkInOnline',
    );
  });

  it('suggests no business cards for an online client meeting', () => {
    expect(
      listOfferedKeys({ events: [buildEvent('商談', '10:00', { isOnline: true })] }),
    ).not.toContain('packBusinessCards');
  });

  it('packs for an all-day trip that is stored at UTC midnight', () => {
    const trip = buildAllDayEvent('大阪出張', {
      startAt: '2027-01-13T00:00:00Z',
      endAt: '2027-01-14T00:00:00Z',
    });

    expect(listKeys(buildTestPlan({ events: [trip] }))).toContain('packForBusinessTrip');
  });

  it("ignores the previous date's all-day event that is stored at UTC midnight", () => {
    const entry = buildAllDayEvent('燃えるごみ', {
      startAt: '2027-01-12T00:00:00Z',
      endAt: '2027-01-13T00:00:00Z',
    });

    expect(listKeys(buildTestPlan({ events: [entry] }))).not.toContain('takeOutGarbage');
  });

  it('does not pack on the second day of a trip', () => {
    const trip = buildAllDayEvent('大阪出張', { startAt: '2027-01-12T00:00:00+09:00' });

    expect(listKeys(buildTestPlan({ events: [trip] }))).not.toContain('packForBusinessTrip');
  });

  it('asks for the place of an outing that has none', () => {
    expect(listKeys(buildTestPlan({ events: [buildEvent('TOEIC', '10:00')] }))).toContain(
      'addEventPlace',
    );
  });

  it('suggests a snack when meetings fill lunchtime', () => {
    const events = ['10:00', '11:00', '12:00', '13:00'].map((time) => buildEvent('会議', time));

    expect(listKeys(buildTestPlan({ events }))).toContain('packSnack');
  });
});

describe('tasks for the weather', () => {
  it.each<[string, TravelMode, Partial<Forecast>]>([
    ['takeUmbrella', 'transit', { weatherCode: 'rain' }],
    ['takeFoldingUmbrella', 'transit', { weatherCode: 'cloud', precipitationPercent: 40 }],
    ['prepareSnowShoes', 'walk', { weatherCode: 'snow' }],
    ['clearSnowFromCar', 'car', { weatherCode: 'snow' }],
    ['checkDisruption', 'transit', { weatherCode: 'storm' }],
    ['defrostWindshield', 'car', { minTemperatureC: 0 }],
    ['prepareWarmClothes', 'transit', { minTemperatureC: 3 }],
    ['protectPipes', 'transit', { minTemperatureC: -6 }],
    ['prepareColdDrink', 'transit', { maxTemperatureC: 33 }],
    ['takeExtraLayer', 'transit', { minTemperatureC: 9, maxTemperatureC: 22 }],
  ])('suggests %s by %s for %j', (expectedKey, mode, forecast) => {
    const plan = buildTestPlan({
      events: [buildOuting('会議', '10:00', '09:00', mode)],
      forecast: buildForecast(forecast),
    });

    expect(listKeys(plan)).toContain(expectedKey);
  });

  it('adds nothing to a working day in mild weather', () => {
    const events = [buildOuting('会議', '10:00', '09:00')];

    expect(buildTestPlan({ events, forecast: buildForecast() })).toEqual(buildTestPlan({ events }));
  });

  it('checks the outlook for disruptions when the departure is in the afternoon', () => {
    const plan = buildTestPlan({
      events: [buildOuting('会食', '18:00', '17:00')],
      forecast: buildForecast({ weatherCode: 'storm' }),
    });

    expect(getTask(plan, 'checkDisruption').text).toBe('午後の運休や遅れの見込みを確かめる');
  });

  it('suggests no parasol for an evening departure', () => {
    const forecast = buildForecast({ maxTemperatureC: 35 });

    expect(
      listOfferedKeys({ events: [buildOuting('夜勤', '22:00', '21:00')], forecast }),
    ).not.toContain('takeSunProtection');
  });

  it('suggests a walk on a clear morning without an alarm', () => {
    expect(listKeys(buildTestPlan({ wakeAt: null, forecast: buildForecast() }))).toContain(
      'takeWalk',
    );
  });
});

describe('tasks for recent sleep', () => {
  it('suggests dim light when falling asleep took long', () => {
    const recentNights = [{ date: '2027-01-12', durationMin: 480, latencyMin: 42 }];

    expect(getTask(buildTestPlan({ recentNights }), 'dimLights').note).toContain('**42分**');
  });
});
