import { z } from 'zod';
import { FakeClock } from '@dev/clock.fake';
import { FakeKeyValueStorage } from '@dev/storage.fake';
import { createRecordStore, StorageError } from '~/state/recordStore';

function setUpRecords(jsonByKey = {}) {
  const storage = new FakeKeyValueStorage();
  Object.entries(jsonByKey).forEach(([key, json]) => storage.setString(key, json));
  const clock = new FakeClock(1000, 'Asia/Tokyo');
  return { storage, records: createRecordStore({ storage, clock, logError: jest.fn() }) };
}

it('removes a record that is written as undefined', () => {
  const { records, storage } = setUpRecords({ count: '1' });

  records.writeRecord('count', undefined);

  expect([...storage.listKeys(), ...records.listKeys('')]).toEqual([]);
});

it.each(['{"trunc', '"text"', ''])('moves the invalid record %j into quarantine', (json) => {
  const { records, storage } = setUpRecords({ count: json });

  expect(records.readRecord('count', z.int())).toBeUndefined();
  expect([...storage.valuesByKey]).toEqual([['quarantine/1000/count', json]]);
});

it('reverts the earlier records when a later one cannot be written', () => {
  const { records, storage } = setUpRecords({ first: '1', second: '1' });
  const setString = storage.setString.bind(storage);
  storage.setString = (key, json) => {
    storage.isFull = key === 'second';
    setString(key, json);
  };

  expect(() =>
    records.writeRecords([
      { key: 'first', value: 2 },
      { key: 'second', value: 2 },
    ]),
  ).toThrow(StorageError);
  expect(storage.getString('first')).toBe('1');
});

describe('on a full disk', () => {
  it('keeps a queued record readable', () => {
    const { records, storage } = setUpRecords();
    storage.isFull = true;

    records.queueRecord('count', 1);

    expect(records.readRecord('count', z.int())).toBe(1);
  });

  it('keeps an invalid record until its copy is stored', () => {
    const { records, storage } = setUpRecords({ count: '{' });
    storage.isFull = true;

    records.readRecord('count', z.int());

    expect(storage.getString('count')).toBe('{');
  });

  it('does not let a queued value replace a later write', () => {
    const { records, storage } = setUpRecords();
    storage.isFull = true;
    records.queueRecord('count', 1);
    storage.isFull = false;

    records.writeRecord('count', 2);
    records.flushQueue();

    expect(storage.getString('count')).toBe('2');
  });
});
