import { screen } from '@testing-library/react-native';
import { importModelBytes } from '../../dev/node/importModelBytes';
import { buildDiffusionFiles } from '../models/diffusionModel';
import { launchScenario, pressControl, typeText } from '../support/launchApp';
import { listCreationFiles } from '../support/media';

test('check 8, image generation: the image is in Gallery with its prompt and seed, and deleting it removes the file', async () => {
  const phone = await launchScenario({
    seedData: runtime => importModelBytes(runtime, buildDiffusionFiles()),
  });
  await pressControl(/^Create,/);
  await typeText('Prompt', 'red kite over sea');
  await pressControl(/^More options/);
  await pressControl('384 × 384', 'tab');
  await typeText('Seed', '48213');

  await pressControl('Generate');

  await screen.findByText('Saved to Gallery');
  await pressControl('Open Gallery');
  await pressControl('Image: red kite over sea');
  expect(await screen.findByText('red kite over sea')).toBeVisible();
  expect(screen.getByText('48213')).toBeVisible();
  expect(listCreationFiles(phone)).toContain('output.png');

  await pressControl('Delete creation');
  await pressControl('Delete');

  await screen.findByText('Nothing here yet');
  expect(listCreationFiles(phone)).toEqual([]);
});
