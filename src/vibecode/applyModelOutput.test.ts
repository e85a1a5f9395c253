import {
  formatEditBlock,
  formatFileBlocks,
  SAMPLE_APP_FILES,
} from '../../dev/fakes/sampleReplies/vibecodeReplies';
import { createSeededRandom } from '../../test/models/seededRandom';
import { applyModelOutput } from './applyModelOutput';
import { VibecodeError } from './vibecodeErrors';

const FILES = { 'app.js': 'function run() {\n  start(1);\n  stop();\n  stop();\n}\n' };

function expectErrorCode(applyOutput, code) {
  expect(applyOutput).toThrow(expect.objectContaining({ code }));
}

it.each([
  ['the requested header', 'FILE: js/main.js\n```js\nrun();\n```', 'js/main.js'],
  ['a bold name after prose', 'Here it is:\n\n**main.js**\n```javascript\nrun();\n```', 'main.js'],
  ['a heading with code style', '### `main.js`\n```\nrun();\n```', 'main.js'],
  ['a numbered name', '2. main.js:\n```\nrun();\n```', 'main.js'],
  ['a name in the fence', '```js title=main.js\nrun();\n```', 'main.js'],
  ['a name in place of the language', '```main.js\nrun();\n```', 'main.js'],
  ['a header and a language with a dot', 'FILE: main.js\n```node.js\nrun();\n```', 'main.js'],
  ['a relative name in the fence', '```js ./main.js\nrun();\n```', 'main.js'],
  ['only a language', '```js\r\nrun();\r\n```', 'app.js'],
])('reads a file with %s', (_description, output, expectedPath) => {
  expect(applyModelOutput({}, output)).toEqual({ [expectedPath]: 'run();\n' });
});

it.each([
  ['a whole line', formatEditBlock('app.js', '  start(1);', '  start(2);')],
  ['a line with wrong indentation', formatEditBlock('app.js', 'start(1);', '  start(2);')],
  ['a part of a line', formatEditBlock('app.js', '(1)', '(2)')],
  ['an edit without a fence', 'app.js\n<<<<<<< SEARCH\n(1)\n=======\n(2)\n>>>>>>> REPLACE'],
])('replaces %s', (_description, output) => {
  expect(applyModelOutput(FILES, output)['app.js']).toBe(FILES['app.js'].replace('1', '2'));
});

it('keeps a dollar sign in a replacement literal', () => {
  expect(applyModelOutput(FILES, formatEditBlock('app.js', '(1)', "('$&')"))['app.js']).toContain(
    "start('$&')"
  );
});

it.each(['old.css', './old.css'])('deletes the file %s', path => {
  expect(applyModelOutput({ ...FILES, 'old.css': '' }, `DELETE: ${path}`)).toEqual(FILES);
});

it('appends on a new line to a file that has no final line break', () => {
  expect(
    applyModelOutput({ 'app.js': '// Note' }, formatEditBlock('app.js', '', 'run();'))
  ).toEqual({
    'app.js': '// Note\nrun();\n',
  });
});

it.each([
  ['search text that is absent', formatEditBlock('app.js', 'absent', 'x'), 'edit_not_applied'],
  ['search text that occurs twice', formatEditBlock('app.js', 'stop();', 'x'), 'edit_not_applied'],
  [
    'markers without a divider',
    'app.js\n```\n<<<<<<< SEARCH\n(1)\n>>>>>>> REPLACE\n```',
    'edit_not_applied',
  ],
  ['a fragment in place of a file', 'FILE: app.js\n```\nstart(2);\n```', 'edit_not_applied'],
  [
    'a rewrite with omitted code',
    'FILE: app.js\n```\nfunction run() {\n  // ... rest of the code\n}\n```',
    'edit_not_applied',
  ],
  ['an unclosed block', 'FILE: new.js\n```\nrun(', 'output_cut_off'],
  ['prose alone', 'Sure, I can help.', 'no_code'],
  ['a parent directory', 'FILE: ../secret.js\n```\nx\n```', 'unsafe_path'],
  ['an absolute path', 'FILE: /etc/app.js\n```\nx\n```', 'unsafe_path'],
  [
    'a file above 50,000 characters',
    formatFileBlocks({ 'big.js': `${'x'.repeat(50_000)}\n` }),
    'project_too_large',
  ],
])('rejects %s', (_description, output, code) => {
  expectErrorCode(() => applyModelOutput(FILES, output), code);
});

it('rejects a 21st file', () => {
  const files = Object.fromEntries(
    Array.from({ length: 20 }, (_file, index) => [`f${index}.js`, ''])
  );

  expectErrorCode(() => applyModelOutput(files, 'FILE: more.js\n```\nx\n```'), 'too_many_files');
});

it('rejects a rewrite of a file that the model saw only in part', () => {
  const output = formatFileBlocks({ 'app.js': FILES['app.js'].replace('1', '2') });

  expectErrorCode(() => applyModelOutput(FILES, output, ['app.js']), 'edit_not_applied');
});

it('throws only VibecodeError for 1,000 seeded cuts of valid output', () => {
  const output = `${formatEditBlock('app.js', 'const GOAL = 8;', 'const GOAL = 9;')}\n${formatFileBlocks({ 'b.css': 'a {}\n' })}`;
  const getRandom = createSeededRandom(1, output.length);
  const errors = [];

  for (let iteration = 0; iteration < 1000; iteration++) {
    try {
      applyModelOutput(
        SAMPLE_APP_FILES,
        output.slice(0, Math.abs(getRandom())) + output.slice(Math.abs(getRandom()))
      );
    } catch (error) {
      errors.push(error);
    }
  }

  expect(errors.length).toBeGreaterThan(100);
  expect(errors.filter(error => !(error instanceof VibecodeError))).toEqual([]);
});
