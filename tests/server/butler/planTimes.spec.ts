import {
  buildAllDayEvent,
  buildEvent,
  buildForecast,
  buildOuting,
  buildTestPlan,
  formatTime,
  getDayTime,
  getPreviousDayTime,
  getTask,
  listKeys,
} from './butlerFixtures';

const buildNight = (date: string, durationMin: number) => ({ date, durationMin, latencyMin: 10 });

describe('the morning', () => {
  const tightMorning = { events: [buildOuting('会議', '08:30', '07:30')] };

  it('works back from the earliest departure', () => {
    const events = [buildOuting('会議', '09:00', '08:40'), buildOuting('商談', '10:00', '08:10')];

    expect(formatTime(buildTestPlan({ events }).leaveBy)).toBe('08:10');
  });

  it('ends the last task at the departure', () => {
    const plan = buildTestPlan({ events: [buildOuting('会議', '10:00', '09:12')] });

    expect(plan.tasks.at(-1)).toMatchObject({
      dueAt: Date.parse(getDayTime('09:07')),
      durationMin: 5,
    });
  });

  it('reports how much earlier the user must wake', () => {
    expect(buildTestPlan(tightMorning).shortfallMin).toBe(15);
  });

  it('states the shortfall in the summary', () => {
    expect(buildTestPlan(tightMorning).summary).toContain('**15分**足りません。**6:45**に起きれば');
  });

  it('asks for an earlier alarm', () => {
    expect(buildTestPlan(tightMorning).tasks[0].text).toBe('アラームを6:45に早める');
  });

  it('gives up breakfast before grooming', () => {
    const unscheduledTasks = buildTestPlan(tightMorning).tasks.filter(
      (task) => task.dueAt === null,
    );

    expect(unscheduledTasks.map((task) => task.text)).toEqual(['朝食をとる']);
  });

  it('fits an umbrella into the usual preparation time', () => {
    const forecast = buildForecast({ weatherCode: 'rain' });

    expect(
      buildTestPlan({ events: [buildOuting('会議', '08:30', '07:45')], forecast }).shortfallMin,
    ).toBe(0);
  });

  it('needs 20 more minutes to drive in snow', () => {
    const forecast = buildForecast({ weatherCode: 'snow' });

    expect(
      buildTestPlan({ events: [buildOuting('会議', '08:30', '07:45', 'car')], forecast })
        .shortfallMin,
    ).toBe(20);
  });

  it('shortens the preparation before a call from home', () => {
    const events = [buildEvent('朝会', '07:20', { isOnline: true })];

    expect(buildTestPlan({ events }).shortfallMin).toBe(0);
  });

  it('reports a call that starts before the alarm', () => {
    const events = [buildEvent('朝会', '06:30', { isOnline: true })];

    expect(buildTestPlan({ events }).shortfallMin).toBe(40);
  });

  it.each(['薬を飲む', 'ゴミ出し', '朝ヨガ'])(
    'takes no deadline from %s without a place',
    (title) => {
      expect(buildTestPlan({ events: [buildEvent(title, '07:05')] }).shortfallMin).toBe(0);
    },
  );

  it('says that travel is missing when the first outing has no departure', () => {
    expect(buildTestPlan({ events: [buildEvent('面接', '10:00')] }).summary).toContain(
      '移動の時間は含んでいません',
    );
  });

  it('advises travelling ahead when the departure is on the previous day', () => {
    const departure = { leaveBy: getPreviousDayTime('22:30'), mode: 'car' as const };

    expect(buildTestPlan({ events: [buildEvent('商談', '08:00', { departure })] })).toMatchObject({
      shortfallMin: 0,
      summary: expect.stringContaining('前日までの移動'),
    });
  });
});

describe('the wake time without an alarm', () => {
  it.each([
    ['an empty day', [], '07:00'],
    ['an early departure', [buildOuting('会議', '08:00', '06:42')], '05:40'],
    ['an outing without a departure', [buildEvent('面接', '08:30')], '06:30'],
  ])('suits %s', (_description, events, expectedTime) => {
    expect(formatTime(buildTestPlan({ wakeAt: null, events }).wakeAt)).toBe(expectedTime);
  });

  it('completes the sleep goal after a late night', () => {
    expect(formatTime(buildTestPlan({ wakeAt: null, now: getDayTime('02:00') }).wakeAt)).toBe(
      '10:05',
    );
  });

  it('stays at 07:00 after a late night before an all-day trip', () => {
    const events = [buildAllDayEvent('大阪出張')];

    expect(
      formatTime(buildTestPlan({ wakeAt: null, now: getDayTime('02:00'), events }).wakeAt),
    ).toBe('07:00');
  });

  it('asks for an alarm when the only one rings on another date', () => {
    const events = [buildOuting('会議', '08:00', '07:00')];

    expect(buildTestPlan({ wakeAt: '2027-01-15T07:00:00+09:00', events }).tasks[0].text).toBe(
      'アラームを6:00にセットする',
    );
  });
});

describe('bedtime', () => {
  it.each([
    ['no recorded night', [], '23:00'],
    ['a night near the goal', [buildNight('2027-01-12', 460)], '23:00'],
    [
      'nights one hour short',
      [buildNight('2027-01-11', 400), buildNight('2027-01-12', 440)],
      '22:30',
    ],
    ['a very short night', [buildNight('2027-01-12', 180)], '22:15'],
    [
      'a night recorded in two parts',
      [buildNight('2027-01-12', 240), buildNight('2027-01-12', 240)],
      '23:00',
    ],
    ['only a nap', [buildNight('2027-01-12', 40)], '23:00'],
    ['a short night last month', [buildNight('2026-12-20', 300)], '23:00'],
  ])('follows from %s', (_description, recentNights, expectedTime) => {
    expect(formatTime(buildTestPlan({ recentNights }).bedtimeAt)).toBe(expectedTime);
  });

  it('is explained by the recorded sleep', () => {
    const plan = buildTestPlan({ recentNights: [buildNight('2027-01-12', 410)] });

    expect(getTask(plan, 'lightsOut').note).toBe(
      '前回の睡眠が6時間50分と短めでしたので、就寝を**30分**早めました。',
    );
  });

  it('moves with the advised wake time', () => {
    expect(
      formatTime(buildTestPlan({ events: [buildOuting('会議', '08:30', '07:15')] }).bedtimeAt),
    ).toBe('22:30');
  });

  it('follows the return from an evening event', () => {
    const party = buildEvent('新年会', '00:00', {
      startAt: getPreviousDayTime('20:00'),
      endAt: getPreviousDayTime('23:00'),
      departure: { leaveBy: getPreviousDayTime('19:30'), mode: 'transit' },
    });

    expect(formatTime(buildTestPlan({ events: [party] }).bedtimeAt)).toBe('23:35');
  });

  it('keeps the sleep goal when daylight saving time starts', () => {
    const plan = buildTestPlan({
      date: '2027-03-14',
      timeZone: 'America/New_York',
      wakeAt: '2027-03-14T07:00:00-04:00',
    });

    expect(plan.bedtimeAt).toBe(Date.parse('2027-03-13T22:00:00-05:00'));
  });
});

describe('the time of the request', () => {
  const events = [buildOuting('最終面接', '10:00', '09:00')];
  const listTonightTimes = (now: string) =>
    buildTestPlan({ events, now })
      .tasks.filter((task) => task.period === 'tonight')
      .map((task) => [formatTime(task.dueAt), task.key]);

  it("keeps tonight's tasks in the evening at 15:00", () => {
    expect(listTonightTimes(getPreviousDayTime('15:00'))[0]).toEqual([
      '22:15',
      'prepareInterviewOutfit',
    ]);
  });

  it('leaves only the required tasks at 23:50', () => {
    expect(listTonightTimes(getPreviousDayTime('23:50'))).toEqual([
      ['23:50', 'prepareInterviewOutfit'],
      ['00:00', 'lightsOut'],
    ]);
  });

  it('states the remaining sleep at 02:00', () => {
    const plan = buildTestPlan({ events, now: getDayTime('02:00') });

    expect(getTask(plan, 'lightsOut').note).toContain('7:00まで**4時間45分**');
  });

  it("drops tonight's tasks after the alarm", () => {
    expect(listKeys(buildTestPlan({ events, now: getDayTime('07:10') }))).not.toContain(
      'lightsOut',
    );
  });
});
