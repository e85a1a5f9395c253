import { openOnnxSession, runWithSessions } from './onnxSession';

/** Rejects with a string, as the phone binding does, wherever `failsAt` says so. */
function createBinding(failsAt = () => false) {
  const release = jest.fn();
  return {
    release,
    async createSession(_model, options) {
      if (failsAt('load', options)) throw 'load failed';
      return {
        inputNames: ['input'],
        inputShapes: [[2]],
        release,
        async run({ input }) {
          if (failsAt('run', options)) throw 'run failed';
          return [{ ...input, data: new Float32Array(input.data.buffer, 0, 2) }];
        },
      };
    },
  };
}

const INPUT = { data: Float32Array.of(1, 2, 3, 4).subarray(2), shape: [2] };

it('copies a view for a binding that ignores byteOffset', async () => {
  const session = await openOnnxSession(createBinding(), 'model');

  const [output] = await session.run([INPUT]);

  expect([...output.data]).toEqual([3, 4]);
});

it.each(['load', 'run'])('retries on the CPU when the accelerator fails to %s', async phase => {
  const binding = createBinding(
    (failedPhase, options) => failedPhase === phase && options.useAccelerator
  );
  const session = await openOnnxSession(binding, 'model', { useAccelerator: true });

  expect(await session.run([INPUT])).toHaveLength(1);
});

it('converts a string rejection to an error with a code, and releases the session', async () => {
  const binding = createBinding(phase => phase === 'run');

  const result = runWithSessions(binding, async openSession =>
    (await openSession('model')).run([INPUT])
  );

  await expect(result).rejects.toMatchObject({ code: 'generation_failed' });
  expect(binding.release).toHaveBeenCalledTimes(1);
});
