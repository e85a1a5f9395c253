// Collects the licenses that the Licenses screen shows: Atoll's, the bundled files' and each dependency's.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';

const BUNDLED_LICENSES = [
  { name: 'Atoll', license: 'MIT', path: 'LICENSE' },
  { name: 'Inter and JetBrains Mono', license: 'OFL-1.1', path: 'bundled/fonts/LICENSE.txt' },
  { name: 'ESRGAN Slim', license: 'MIT', path: 'bundled/models/LICENSE.txt' },
  { name: 'Silero VAD', license: 'MIT', path: 'bundled/models/silero-vad.LICENSE.txt' },
  { name: 'llama.cpp', license: 'MIT', path: 'node_modules/llama.rn/cpp/LICENSE' },
];

/** Joins hard-wrapped lines, so that the text wraps to the phone's width. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function describeDependency(name: string): { name: string; license: string; text: string } {
  const directory = `node_modules/${name}`;
  const { license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  const fileName = readdirSync(directory).find(entry => /^licen[sc]e/i.test(entry));
  return {
    name,
    license,
    text: fileName
      ? readLicenseText(`${directory}/${fileName}`)
      : `${name} is distributed under the ${license} license.`,
  };
}

const licenses = [
  ...BUNDLED_LICENSES.map(({ path, ...entry }) => ({ ...entry, text: readLicenseText(path) })),
  ...Object.keys(dependencies).map(describeDependency),
];
writeFileSync('src/settings/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
