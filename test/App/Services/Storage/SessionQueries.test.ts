import {listSessionIds, listSessions, listSessionsByIds} from '../../../../App/Services/Storage/SessionQueries';
import {deleteSession} from '../../../../App/Services/Storage/SessionDeletion';
import {insertSampleSessions} from '../../../../dev/seed/sampleSessions';
import {createTestServices} from '../../../support/createTestServices';
import {openTestStorage} from '../../../support/storage';

const getIds = sessions => sessions.map(session => session.id);

it('filters by the local start date of each session, in either order of the dates', async () => {
  const storage = await openTestStorage();
  const starts = [
    ['2027-01-04T23:59:59-12:00', -720],
    ['2027-01-05T00:00:00+14:00', 840],
    ['2027-01-06T23:59:59-12:00', -720],
    ['2027-01-07T00:00:00+05:45', 345],
  ];
  const ids = getIds(
    await insertSampleSessions(
      storage,
      starts.map(([time, utcOffsetMinutes]) => ({
        startedAt: Date.parse(time),
        utcOffsetMinutes,
        reportTag: utcOffsetMinutes > 0,
      })),
    ),
  );
  const findIndexes = async filter =>
    (await listSessionIds(storage.database, filter)).map(id => ids.indexOf(id)).sort();

  expect(await findIndexes({fromDate: '2027-01-05', toDate: '2027-01-06'})).toEqual([1, 2]);
  expect(await findIndexes({fromDate: '2027-01-06', toDate: '2027-01-05'})).toEqual([1, 2]);
  expect(await findIndexes({fromDate: '2027-01-07'})).toEqual([3]);
  expect(await findIndexes({toDate: '2027-01-04'})).toEqual([0]);
  expect(await findIndexes({toDate: '2027-01-06', isTaggedOnly: true})).toEqual([1]);
});

it('pages through sessions with equal start times without a repeat, an omission or a tombstone', async () => {
  const storage = await openTestStorage(createTestServices(), 'a'.repeat(64));
  const {database} = storage;
  const [deletedId, ...ids] = getIds(
    await insertSampleSessions(
      storage,
      Array.from({length: 12}, (_, index) => ({startedAt: 1000 * (index % 3)})),
    ),
  );
  await deleteSession(storage, deletedId);

  const sessions = [];
  for (let pageIndex = 0; pageIndex < 5; pageIndex++) {
    sessions.push(...(await listSessions(database, {}, {cursor: sessions.at(-1), limit: 3})));
  }
  expect(getIds(sessions).sort()).toEqual([...ids].sort());
  expect(await listSessionsByIds(database, [deletedId, ...ids])).toEqual(sessions.reverse());
});

it.each([{}, {isTaggedOnly: true}, {fromDate: '2027-01-05', toDate: '2027-01-06'}])(
  'reads a page of %j from an index, without sorting',
  async filter => {
    const {database} = await openTestStorage();
    const queryPlanExecutor = {query: (sql, parameters) => database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters)};
    for (const cursor of [null, {startedAt: 1, id: 'id'}]) {
      const steps = await listSessions(queryPlanExecutor, filter, {cursor, limit: 30});
      expect(steps.map(step => step.detail)).toEqual([
        expect.stringContaining(filter.isTaggedOnly ? 'sessions_tagged_by_start' : 'sessions_by_start'),
      ]);
    }
  },
);
