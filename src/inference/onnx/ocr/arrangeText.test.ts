import { arrangeText } from './arrangeText';

const BOX = { centerX: 100, centerY: 10, width: 200, height: 20, angle: 0 };

it('corrects a 0 in a top-level domain, and keeps one in a look-alike name', () => {
  expect(arrangeText([{ ...BOX, text: 'Open amaz0n.c0m/x0 now' }])).toBe('Open amaz0n.com/x0 now');
});
