import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildPdf } from '../../../test/documents/buildPdf';
import { createFakeHttpClient } from '../../../test/support/agent';
import { createTestPhone, writePickedFile } from '../../../test/support/testPhone';
import { getErrorText } from '../../common';
import { listNetworkActivity } from '../../network';
import { TOOL_ERROR_TEXTS } from '../agentErrors';
import { CALCULATOR_TOOL } from './calculator';
import { formatDateTime } from './dateTime';

const { signal } = new AbortController();

async function startTools(response = {}) {
  const phone = createTestPhone();
  const { httpClient, requestedUrls } = createFakeHttpClient(() => response);
  const runtime = await phone.startRuntime({ httpClient });
  const tools = await runtime.toolbox.listTools();
  const runTool = (name, toolArguments = {}) =>
    tools.find(tool => tool.name === name).runTool(toolArguments, signal);
  return { phone, runtime, requestedUrls, runTool };
}

describe('calculator', () => {
  it.each([
    ['1284 / 6', '214'],
    ['0.1 + 0.2', '0.3'],
    ['2 ** 53 - 1', '9007199254740991'],
    ['15% * 80', '12'],
    ['sqrt(16) × 2', '8'],
    ['123456789 * 987654321', '1.2193263111264e+17'],
  ])('evaluates %s', async (expression, expected) => {
    expect(await CALCULATOR_TOOL.runTool({ expression }, signal)).toBe(expected);
  });

  it.each(['1 / 0', '2 +', '', '1:1e12', 'f(x) = f(x)', 'evaluate("1")', 'cos.constructor'])(
    'refuses "%s"',
    async expression => {
      await expect(CALCULATOR_TOOL.runTool({ expression }, signal)).rejects.toMatchObject({
        code: 'expression_invalid',
      });
    }
  );
});

describe('date and time', () => {
  it('applies the time zone', () => {
    expect(formatDateTime(new Date('2027-07-01T20:30Z'), 'Asia/Tokyo')).toMatch(
      /Friday, July 2, 2027.*5:30\sAM/
    );
  });

  it('names an unknown time zone', () => {
    expect(() => formatDateTime(new Date(), 'Mars/Base')).toThrow('Mars/Base');
  });
});

describe('files', () => {
  it('reads what it wrote', async () => {
    const { runTool } = await startTools();
    await runTool('write_file', { name: 'メモ.md', text: 'Grüße' });

    expect(await runTool('read_file', { name: 'メモ.md' })).toBe('Grüße');
  });

  it('reads a PDF that the user added', async () => {
    const { runtime, runTool } = await startTools();
    await runtime.workspace.addFile(
      writePickedFile('a.pdf', readFileSync(join(__dirname, '../../../test/documents/cjk.pdf')))
    );

    expect(await runTool('read_file', { name: 'a.pdf' })).toMatch(/\p{Script=Han}/u);
  });

  it('advises attaching a PDF that has no text layer', async () => {
    const { runtime, runTool } = await startTools();
    await runtime.workspace.addFile(writePickedFile('scan.pdf', buildPdf([''])));

    const error = await runTool('read_file', { name: 'scan.pdf' }).catch(cause => cause);

    expect(getErrorText(error, TOOL_ERROR_TEXTS)).toContain('attach it to a message');
  });

  it('numbers an added file whose name is taken', async () => {
    const { runtime, runTool } = await startTools();
    await runtime.workspace.addFile(writePickedFile('a.txt', 'one'));
    await runtime.workspace.addFile(writePickedFile('a.txt', 'three'));

    expect(await runTool('list_files')).toBe('a 2.txt (5 B)\na.txt (3 B)');
  });

  it.each([
    [undefined, 'old'],
    [true, 'new'],
  ])('with overwrite %s leaves the text "%s"', async (overwrite, expected) => {
    const { runTool } = await startTools();
    await runTool('write_file', { name: 'a.txt', text: 'old' });
    await Promise.allSettled([runTool('write_file', { name: 'a.txt', text: 'new', overwrite })]);

    expect(await runTool('read_file', { name: 'a.txt' })).toBe(expected);
  });

  it('restores a file when the app was killed while replacing it', async () => {
    const { phone, runtime, runTool } = await startTools();
    await runTool('write_file', { name: 'a.txt', text: 'old' });
    await runtime.services.fileSystem.createDirectory('workspace-staging/replaced');
    await runtime.services.fileSystem.moveFile(
      'workspace/a.txt',
      'workspace-staging/replaced/a.txt'
    );

    expect((await phone.startRuntime()).workspace.store.getState().files).toMatchObject([
      { name: 'a.txt' },
    ]);
  });

  it.each(['../atoll.sqlite', '/a', '..', 'a\\b', 'a\0b', ' ', 'a'.repeat(300)])(
    'refuses the name %j',
    async name => {
      const { runTool } = await startTools();

      await expect(runTool('read_file', { name })).rejects.toMatchObject({
        code: 'file_name_invalid',
      });
      await expect(runTool('write_file', { name, text: '' })).rejects.toMatchObject({
        code: 'file_name_invalid',
      });
    }
  );
});

describe('web fetch, on a fake client', () => {
  const url = 'https://example.com/';

  it('returns the readable text of a page', async () => {
    const html =
      '<title>Ferry</title><style>p{}</style><nav><a>Home</a></nav><p>Fish &amp;\n <b>chips</b><p hidden>No</p><script>a()</script><li>09:00';
    const { runTool } = await startTools({ body: Buffer.from(html) });

    expect(await runTool('web_fetch', { url })).toBe('Ferry\nFish & chips\n09:00');
  });

  it('decodes the charset of the response', async () => {
    const { runTool } = await startTools({
      headers: { 'content-type': 'text/plain; charset=ISO-8859-1' },
      body: Buffer.from('café', 'latin1'),
    });

    expect(await runTool('web_fetch', { url })).toBe('café');
  });

  it.each(['<meta charset="windows-1252">', '<meta content="text/html; charset=ISO-8859-1">'])(
    'decodes the charset of %s when the header names none',
    async tag => {
      const { runTool } = await startTools({
        headers: { 'content-type': 'text/html' },
        body: Buffer.from(`${tag}café`, 'latin1'),
      });

      expect(await runTool('web_fetch', { url })).toBe('café');
    }
  );

  it('keeps text that ends like the start of an entity', async () => {
    const { runTool } = await startTools({ body: Buffer.from('<p>Shares of AT&T') });

    expect(await runTool('web_fetch', { url })).toBe('Shares of AT&T');
  });

  it.each([
    ['a redirect to a private address', { url: 'http://192.168.1.1/' }, 'address_blocked'],
    ['an error status', { status: 404 }, 'page_failed'],
    ['an image', { headers: { 'content-type': 'image/png' } }, 'page_unreadable'],
  ])('discards %s', async (_name, response, code) => {
    const { runTool } = await startTools(response);

    await expect(runTool('web_fetch', { url })).rejects.toMatchObject({ code });
  });

  it('gives the client no request for a private address', async () => {
    const { runTool, requestedUrls } = await startTools();

    await expect(runTool('web_fetch', { url: 'http://10.0.0.1/' })).rejects.toMatchObject({
      code: 'address_blocked',
    });
    expect(requestedUrls).toEqual([]);
  });

  it('records the request in Network Activity', async () => {
    const { runtime, runTool } = await startTools();
    await runTool('web_fetch', { url });

    expect(await listNetworkActivity(runtime.database)).toMatchObject([
      { host: 'example.com', purpose: 'web_fetch' },
    ]);
  });
});
