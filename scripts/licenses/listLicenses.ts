import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { listAudioLibraries } from './audioLibraries';
import { listEmbeddedLibraries } from './embeddedLibraries';
import { appendTerms, readTextFile, unwrapLines, type License } from './licenseText';

const BUNDLED_LICENSES = [
  { name: 'Atoll', license: 'MIT', path: 'LICENSE' },
  { name: 'Inter and JetBrains Mono', license: 'OFL-1.1', path: 'bundled/fonts/LICENSE.txt' },
  { name: 'ESRGAN Slim', license: 'MIT', path: 'bundled/models/LICENSE.txt' },
  { name: 'Silero VAD', license: 'MIT', path: 'bundled/models/silero-vad.LICENSE.txt' },
];

function describeDependency(name: string): License {
  const directory = `node_modules/${name}`;
  const { license } = JSON.parse(readTextFile(`${directory}/package.json`));
  const fileName = readdirSync(directory).find(entry => /^licen[sc]e/i.test(entry));
  return {
    name,
    license,
    text: fileName
      ? readTextFile(`${directory}/${fileName}`)
      : appendTerms(`Copyright (c) the authors of ${name}`, license),
  };
}

/** Paths are relative to the project's root, which must be the working directory. */
export function listLicenses(): License[] {
  return [
    ...BUNDLED_LICENSES.map(({ path, ...entry }) => ({ ...entry, text: readTextFile(path) })),
    ...listEmbeddedLibraries(),
    ...listAudioLibraries(),
    ...Object.keys(dependencies).map(describeDependency),
  ].map(({ name, license, text }) => ({ name, license, text: unwrapLines(text) }));
}
