import { describeToolCall } from './describeToolCall';

function describeCall(tool, toolArguments) {
  return describeToolCall({ server: 'built-in', tool, argsJson: JSON.stringify(toolArguments) });
}

it('shows invisible characters as escapes', () => {
  expect(describeCall('read_file', { name: 'a\u202Eb' }).argumentEntries).toEqual([
    { name: 'name', value: 'a\\u{202e}b' },
  ]);
});

it('names the host that a URL really has', () => {
  expect(
    describeCall('web_fetch', { url: 'https://bank.example@example.com/' }).destinationText
  ).toBe('This leaves your phone, to example.com.');
});

it('warns that a file is replaced', () => {
  expect(describeCall('write_file', { name: 'a', text: '', overwrite: true }).question).toBe(
    'Replace this file?'
  );
});
