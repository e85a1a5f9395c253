import { copyInstall, createInstall, selectCallIndexes } from './installs';
import { startFaultyRuntime, type Fault } from './injectFault';
import { type Operation } from './operations';
import { runToEnd } from './runOperations';
import type { TestPhone } from '../../support/testPhone';

export type Trial = Awaited<ReturnType<typeof startFaultyRuntime>> & {
  phone: TestPhone;
  savedRows: string[][];
};

/**
 * Runs `operation` once to count its calls. Then calls `runTrial` on a copy of the install for each
 * seeded call index, and returns the problems that it reports, each with the call that failed.
 */
export async function findFaultProblems(
  operation: Operation,
  type: Fault['type'],
  runTrial: (trial: Trial) => Promise<string[]>
) {
  const install = await createInstall([operation]);
  async function startTrial(callIndex: number): Promise<Trial> {
    const phone = copyInstall(install.phone);
    return {
      ...install,
      phone,
      ...(await startFaultyRuntime(phone, { type, callIndex }, operation.overrides)),
    };
  }

  const { runtime, callLabels } = await startTrial(Infinity);
  await runToEnd(operation, runtime);
  expect(callLabels.length).toBeGreaterThan(0);

  const problems: string[] = [];
  for (const callIndex of selectCallIndexes(callLabels.length, type)) {
    const trial = await startTrial(callIndex);
    const callLabel = callLabels[callIndex];
    const trialProblems = await runTrial(trial).catch(error => [String(error.cause ?? error)]);
    await trial.phone.killProcess();
    problems.push(
      ...trialProblems.map(problem => `${problem}, after call ${callIndex} (${callLabel})`)
    );
  }
  return problems;
}
