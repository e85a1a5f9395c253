// Usage: npm run evaluate -- <task> <file>. Each task is a module in ./tasks.

import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runWithTemporaryRuntime } from '../node/openNodeRuntime';
import { printJsonLine } from '../node/printJsonLine';
import type { EvaluationTask } from './evaluationTask';

async function runEvaluation([taskName, inputPath]: string[]): Promise<void> {
  const taskNames = readdirSync(join(__dirname, 'tasks')).map(fileName =>
    fileName.replace('.ts', '')
  );
  if (!taskNames.includes(taskName) || !inputPath) {
    throw new Error(`Usage: npm run evaluate -- <${taskNames.join('|')}> <file>`);
  }
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', inputPath);
  if (!existsSync(absolutePath)) throw new Error(`No file at ${absolutePath}`);

  const evaluateFile: EvaluationTask = (await import(`./tasks/${taskName}.ts`)).evaluateFile;
  const rows = await runWithTemporaryRuntime(runtime => evaluateFile(runtime, absolutePath));
  rows.forEach(printJsonLine);
}

runEvaluation(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
