import type { Runtime } from '../../src/runtime';

/** Runs the app's own code on a file, on a fresh install. Each row is printed as a line of JSON. */
export type EvaluationTask = (runtime: Runtime, absolutePath: string) => Promise<object[]>;
