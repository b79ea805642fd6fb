import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { cancelCommand } from './defineCommand';
import { createSimulatedDevice, editNote } from './testing/createSimulatedDevice';
import { getCollectionSelector, selectIsUserDataLoaded, selectPendingCount } from './userDataSlice';

const UIDS = ['a', 'b'];
const DRAIN_DURATION_MS = 120_000;

function getVisibleValues({ store }) {
  return mapValues(getCollectionSelector('notes')(store.getState()), 'value');
}

function createStep(type, fields) {
  return fc.record({ type: fc.constant(type), ...fields });
}

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: createStep('edit', {
      key: fc.constantFrom('x', 'y', 'z'),
      value: fc.option(fc.nat(9)),
    }),
  },
  {
    weight: 2,
    arbitrary: createStep('fault', {
      fault: fc.constantFrom('lostRequest', 'lostReply', 'slowReply'),
    }),
  },
  createStep('connect', { isOnline: fc.boolean() }),
  createStep('switchUser', { uid: fc.constantFrom(...UIDS, null) }),
  createStep('wait', { durationMs: fc.constantFrom(0, 1000, 6000) }),
  createStep('restart'),
);

async function checkSteps(steps) {
  const device = createSimulatedDevice('a');
  const models = Object.fromEntries(UIDS.map((uid) => [uid, { editIds: [], values: {} }]));
  const getExpectedValues = () => pickBy(models[device.uid]?.values, (value) => value !== null);
  const handlers = {
    async edit({ key, value }, editId) {
      if (device.uid) {
        await device.store.dispatch(editNote({ key, value, editId }));
        models[device.uid].editIds.push(editId);
        models[device.uid].values[`${device.uid}_${key}`] = value;
      }
    },
    fault: ({ fault }) => device.faults.push(fault),
    connect: ({ isOnline }) => device.setOnline(isOnline),
    switchUser: ({ uid }) => device.switchUser(uid),
    wait: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
    restart: () => device.restartApp(),
  };

  for (const [index, step] of steps.entries()) {
    await handlers[step.type](step, index);
    const isLoaded = selectIsUserDataLoaded(device.store.getState());
    expect(getVisibleValues(device)).toEqual(isLoaded ? getExpectedValues() : {});
  }

  device.faults.length = 0;
  device.setOnline(true);
  for (const uid of UIDS) {
    device.switchUser(uid);
    await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
    // A resend directly after a lost reply changes nothing; a resend at any other index would.
    const appliedEditIds = device.appliedWrites
      .filter((write) => write.uid === uid)
      .map(({ editId }) => editId)
      .filter((editId, index, editIds) => editId !== editIds[index - 1]);
    expect(appliedEditIds).toEqual(models[uid].editIds);
    expect(getVisibleValues(device)).toEqual(getExpectedValues());
    expect(selectPendingCount(device.store.getState())).toBe(0);
  }
  expect(device.rejections).toEqual([]);
  jest.clearAllTimers();
}

test('no accepted write is lost, applied twice or made as another user', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 20270107, numRuns: 1000 });
});

test('rolls back a rejected command and sends the commands behind it', async () => {
  const device = createSimulatedDevice('a');
  device.faults.push('denied');
  device.store.dispatch(editNote({ key: 'x', value: 1, editId: 1 }));
  device.store.dispatch(editNote({ key: 'y', value: 2, editId: 2 }));
  expect(getVisibleValues(device)).toEqual({ a_x: 1, a_y: 2 });

  await jest.advanceTimersByTimeAsync(0);

  expect(getVisibleValues(device)).toEqual({ a_y: 2 });
  expect(device.rejections).toEqual(['permission-denied']);
});

test('sends a delayed command only when it is not cancelled within its delay', async () => {
  const device = createSimulatedDevice('a');
  const actions = ['x', 'y'].map((key) => editNote({ key, value: 1, editId: key }));
  actions.forEach((action) =>
    device.store.dispatch({ ...action, meta: { ...action.meta, delayMs: 5000 } }),
  );
  await jest.advanceTimersByTimeAsync(4000);
  expect(device.appliedWrites).toEqual([]);

  device.store.dispatch(cancelCommand(actions[0].meta.commandId));
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.appliedWrites).toEqual([{ uid: 'a', editId: 'y' }]);
});

test('opens format version 1 and skips its corrupt entries', async () => {
  const device = createSimulatedDevice(null);
  const change = {
    operation: 'set',
    collection: 'notes',
    id: 'a_x',
    fields: { user_id: 'a', value: 7, editId: 1 },
  };
  const command = {
    id: 'c1',
    uid: 'a',
    type: 'notes/edit',
    change,
    queuedAt: 0,
    delayMs: 0,
    sequence: 2,
  };
  device.driver.values.set('v1/user/a/command/c1', JSON.stringify(command));
  device.driver.values.set('v1/user/a/command/c0', '{"id":');
  device.driver.values.set('v1/user/a/record/notes/a_y', '\u0000');

  device.switchUser('a');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.appliedWrites).toEqual([{ uid: 'a', editId: 1 }]);
  expect(getVisibleValues(device)).toEqual({ a_x: 7 });
});
