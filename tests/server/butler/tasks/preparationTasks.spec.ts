import {
  buildEvent,
  buildOuting,
  buildTestPlan,
  getDayTime,
  getPreviousDayTime,
  getTask,
  listKeys,
} from '@tests/server/butler/butlerFixtures';

describe('the preparation tasks', () => {
  it('split the usual preparation time', () => {
    const plan = buildTestPlan({
      preparationMin: 70,
      events: [buildOuting('会議', '10:00', '09:00')],
    });
    const keys = ['getDressed', 'eatBreakfast', 'finishGrooming', 'finishUsualRoutine', 'lockUp'];

    expect(keys.map((key) => getTask(plan, key).durationMin)).toEqual([10, 15, 15, 25, 5]);
  });

  it('lose the remainder before breakfast when the morning is short', () => {
    const plan = buildTestPlan({
      preparationMin: 60,
      events: [buildOuting('会議', '08:30', '07:45')],
    });

    expect(plan.tasks.filter((task) => task.dueAt === null)).toMatchObject([
      { key: 'finishUsualRoutine' },
    ]);
  });

  it('omit the remainder on a day without a commitment', () => {
    expect(listKeys(buildTestPlan({ preparationMin: 60 }))).not.toContain('finishUsualRoutine');
  });

  it('leave time to test the connection before a call from home', () => {
    const events = [buildEvent('朝会', '07:45', { isOnline: true })];

    expect(listKeys(buildTestPlan({ preparationMin: 60, events }))).toContain('testCallSetup');
  });

  it('do not call the meal after a night shift breakfast', () => {
    const nightShift = buildEvent('夜勤', '00:00', {
      startAt: getPreviousDayTime('21:00'),
      endAt: getDayTime('08:00'),
    });

    expect(
      getTask(buildTestPlan({ wakeAt: null, events: [nightShift] }), 'eatBreakfast').text,
    ).toBe('食事をとる');
  });
});
