// Only parses URLs. Runs in the screen projects, which can load the phone's URL polyfill.

import { URL as PhoneUrl } from 'react-native-url-polyfill';
import { parsePublicUrl } from './publicAddress';

const NodeUrl = URL;
const PUBLIC_URLS = [
  'https://example.com/@a',
  'http://example.co.uk:8080/',
  'https://8.8.8.8/',
  'https://[2606:4700::1]/',
  'https://user.github.io./',
];
const PRIVATE_HOSTS = [
  ...[
    'localhost',
    'LOCALHOST.',
    'app.localhost',
    'router',
    'nas.local',
    'a.internal',
    'a.home.arpa',
  ],
  ...[
    '127.0.0.1',
    '127.1',
    '2130706433',
    '0x7f.1',
    '0177.0.0.1',
    '%31%32%37.0.0.1',
    '１２７.０.０.１',
    '127。0。0。1',
    '0',
  ],
  ...['10.0.0.1', '172.16.0.1', '192.168.0.1', '169.254.1.1', '100.64.0.1', '224.0.0.1'],
  ...[
    '[::1]',
    '[::]',
    '[fe80::1]',
    '[fd00::1]',
    '[::ffff:10.0.0.1]',
    '[::10.0.0.1]',
    '[64:ff9b::a00:1]',
  ],
  ...['example.com@10.0.0.1', '10.0.0.1\\@example.com', '10.0.0.1#.example.com'],
];

describe.each([
  ['Node', NodeUrl],
  ['the phone', PhoneUrl],
])('with the URL class of %s', (_name, UrlClass) => {
  beforeAll(() => (globalThis.URL = UrlClass));
  afterAll(() => (globalThis.URL = NodeUrl));

  it.each(PUBLIC_URLS)('accepts %s', url => {
    expect(parsePublicUrl(url).href).toBe(url);
  });

  it.each(PRIVATE_HOSTS)('refuses the host %s', host => {
    expect(() => parsePublicUrl(`http://${host}/`)).toThrow(/public internet|credentials/);
  });

  it.each(['file:///a.txt', 'ftp://example.com', 'example.com', ''])(
    'refuses the URL "%s"',
    url => {
      expect(() => parsePublicUrl(url)).toThrow('must begin with');
    }
  );
});
