// Plays random user actions against the real store and SQLite, with faults and restarts.
// FAULT_RUN_COUNT and FAULT_SEED choose a longer or another run.
import { planReminders } from '@aftersip/mobile/src/lib/reminders/plan';
import { createAppStore } from '@aftersip/mobile/src/store/createAppStore';
import { deleteOrphanPhotos } from '@aftersip/mobile/src/store/thunks/photos';
import { syncReminders } from '@aftersip/mobile/src/store/thunks/reminders';
import { createNextState } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { createTestServices } from '../../support/testServices';
import { createFaultyDisk } from './faultyDisk';
import { projectDiary, USER_ACTIONS } from './userActions';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 40);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 5000;
const ACTION_WEIGHTS = {
  createDrink: 6,
  createTasting: 6,
  createWishlistItem: 4,
  convertWishlistItem: 4,
  deleteAllData: 1,
};
const DEFAULT_WEIGHT = 2;

function buildFaultArbitrary(kinds, maxStatementIndex) {
  const fault = fc.record({
    kind: fc.constantFrom(...kinds),
    statementIndex: fc.nat(maxStatementIndex),
  });
  return fc.option(fault, { freq: 2 });
}

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.keys(USER_ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? DEFAULT_WEIGHT,
    })),
  ),
  entityIndex: fc.nat(),
  rating: fc.option(fc.integer({ min: 1, max: 10 }), { freq: 2 }),
  tags: fc.subarray(['cask', 'summer', 'winter']),
  hasPhoto: fc.boolean(),
  switches: fc.record({ remindRate: fc.boolean(), remindWishlist: fc.boolean() }),
  writeFault: buildFaultArbitrary(['error', 'full', 'stall', 'crash'], 5),
  readFault: buildFaultArbitrary(['error', 'stall', 'crash'], 9),
  restartsAfterwards: fc.constantFrom(false, false, false, true),
});

async function startApp({ disk, services }, readFault) {
  let store;
  await disk.runWithFault(readFault, async () => {
    store = await createAppStore(services);
  });
  store ??= await createAppStore(services);
  await store.dispatch(deleteOrphanPhotos());
  return store;
}

async function expectNoOrphans({ drinks, tastings, tags }, { files }) {
  const drinkIds = drinks.map(({ id }) => id);
  const photoUris = drinks.map(({ photoUri }) => photoUri).filter(Boolean);
  expect(tastings.filter(({ drinkId }) => !drinkIds.includes(drinkId))).toEqual([]);
  expect(new Set(tags.map(({ id }) => id))).toEqual(
    new Set(drinks.flatMap(({ tagIds }) => tagIds)),
  );
  expect((await files.listFiles('photos')).sort()).toEqual(photoUris.sort());
  expect(await files.listFiles('thumbnails')).toHaveLength(photoUris.length);
}

async function expectRemindersToMatch(store, { reminders }) {
  const describeReminders = (list) =>
    list.map(({ id, date }) => `${id} ${date.toISOString()}`).sort();
  await store.dispatch(syncReminders(String));
  const plan = planReminders({ ...store.getState(), now: new Date() });
  expect(describeReminders(await reminders.listScheduled())).toEqual(describeReminders(plan));
}

async function playSteps(steps, device) {
  let store = await startApp(device, null);
  await store.dispatch(USER_ACTIONS.setReminderSwitches.buildThunk({}));
  let model = { drinks: {}, wishlist: [] };

  for (const [stepIndex, step] of steps.entries()) {
    const { target, buildThunk, updateModel } = USER_ACTIONS[step.actionName];
    const entities = store.getState().diary[target];
    if (entities?.length === 0) continue;
    const input = {
      ...step,
      name: `Step ${stepIndex}`,
      entity: entities?.[step.entityIndex % entities.length],
    };

    const nextModel = createNextState(model, (draft) => updateModel(draft, input));
    const outcome = await device.disk.runWithFault(step.writeFault, () =>
      store.dispatch(buildThunk(input)),
    );
    if (!step.writeFault) expect(outcome).toBe('confirmed');
    if (outcome === 'crashed' || step.restartsAfterwards)
      store = await startApp(device, step.readFault);

    // A change that a crash interrupted may be stored or not, but never in part.
    const acceptedModels = { confirmed: [nextModel], failed: [model], crashed: [model, nextModel] };
    model = projectDiary(store.getState().diary);
    expect(acceptedModels[outcome]).toContainEqual(model);
    await expectNoOrphans(store.getState().diary, device.services);
    await expectRemindersToMatch(store, device.services);
  }
}

test(
  'the diary matches its model under failed writes, a full disk, failed reads and crashes',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async (steps) => {
        const disk = createFaultyDisk();
        const services = createTestServices({ database: null, openDatabase: disk.openDatabase });
        await playSteps(steps, { disk, services }).finally(disk.deleteFiles);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
