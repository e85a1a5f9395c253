import { createTestPhone } from '../../../test/support/testPhone';
import { waitUntil } from '../../../test/support/waitUntil';

/** Models may use 6 GB on this phone. */
async function startScheduler() {
  const { scheduler } = await createTestPhone({ totalMemoryBytes: 10e9 }).startRuntime();
  const events = [];
  function createRunner() {
    const engine = scheduler.registerEngine();
    return (modelId, memoryBytes, priority = 'interactive', operation = async () => {}) => {
      async function loadSession() {
        events.push(`load ${modelId}`);
        return { release: async () => events.push(`release ${modelId}`) };
      }
      return engine.runWithModel(
        { modelId, priority, planLoad: async () => ({ memoryBytes, loadSession }) },
        operation
      );
    };
  }
  return { events, runOnFirst: createRunner(), runOnSecond: createRunner() };
}

it('keeps a model loaded between calls', async () => {
  const { events, runOnFirst } = await startScheduler();

  await Promise.all([runOnFirst('a', 1e9), runOnFirst('a', 1e9)]);

  expect(events).toEqual(['load a']);
});

it('releases the previous model of an engine before loading the next', async () => {
  const { events, runOnFirst } = await startScheduler();

  await Promise.all([runOnFirst('a', 1e9), runOnFirst('b', 1e9)]);

  expect(events).toEqual(['load a', 'release a', 'load b']);
});

it.each([
  ['keeps an idle model when both fit', 2e9, 'interactive', ['load a', 'load b']],
  [
    'releases an idle model when both do not fit',
    4e9,
    'interactive',
    ['load a', 'release a', 'load b'],
  ],
  [
    'releases every other model for exclusive work',
    1e9,
    'exclusive',
    ['load a', 'release a', 'load b'],
  ],
])('%s', async (_description, memoryBytes, priority, expectedEvents) => {
  const { events, runOnFirst, runOnSecond } = await startScheduler();
  await runOnFirst('a', 3e9);

  await runOnSecond('b', memoryBytes, priority);

  expect(events).toEqual(expectedEvents);
});

it('refuses exclusive work that cannot fit', async () => {
  const { runOnFirst } = await startScheduler();

  await expect(runOnFirst('a', 7e9, 'exclusive')).rejects.toMatchObject({
    code: 'insufficient_memory',
  });
});

it('aborts background work when interactive work starts', async () => {
  const { runOnFirst, runOnSecond } = await startScheduler();
  let backgroundSignal;
  runOnFirst(
    'a',
    1e9,
    'background',
    (_session, signal) => new Promise(() => (backgroundSignal = signal))
  );
  await waitUntil(() => backgroundSignal);

  await runOnSecond('b', 1e9);

  expect(backgroundSignal.aborted).toBe(true);
});

it('starts background work after interactive work ends', async () => {
  const { events, runOnFirst, runOnSecond } = await startScheduler();

  await Promise.all([
    runOnFirst('a', 1e9, 'interactive', async () => events.push('run a')),
    runOnSecond('b', 1e9, 'background'),
  ]);

  expect(events).toEqual(['load a', 'run a', 'load b']);
});

it('releases an idle model for background work when both do not fit', async () => {
  const { events, runOnFirst, runOnSecond } = await startScheduler();
  await runOnFirst('a', 3e9);

  await runOnSecond('b', 4e9, 'background');

  expect(events).toEqual(['load a', 'release a', 'load b']);
});
