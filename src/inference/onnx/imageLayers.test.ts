import { createNodeOnnxBinding } from '../../../dev/node/nodeOnnxBinding';
import { buildChannelOrderModel, convertImageToTensor } from './imageLayers';
import { runModelOnce } from './onnxSession';

it.each([
  ['BGRA', [3, 2, 1, 4]],
  ['ARGB', [4, 1, 2, 3]],
])('reorders %s pixels to RGBA', async (channelOrder, bytes) => {
  const input = convertImageToTensor({ pixels: Uint8Array.from(bytes), width: 1, height: 1 });

  const output = await runModelOnce(createNodeOnnxBinding(), buildChannelOrderModel(channelOrder), [
    input,
  ]);

  expect([...output.data]).toEqual([1, 2, 3, 4]);
});
