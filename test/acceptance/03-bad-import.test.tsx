import { screen } from '@testing-library/react-native';
import { freshInstall } from '../../dev/scenarios/common';
import { listModels } from '../../src/models';
import { launchScenario, openTab, pressControl } from '../support/launchApp';
import { writePickedFile } from '../support/testPhone';

test('check 3, bad import: a renamed text file is incompatible with "Not a GGUF model"', async () => {
  const phone = await launchScenario(freshInstall);
  phone.state.setState({ nextPickedFiles: [writePickedFile('notes.gguf', 'Shopping list')] });
  await openTab('Models');

  await pressControl('Import a model file');

  expect(await screen.findByText('Not a GGUF model')).toBeVisible();
  const { database } = await phone.startRuntime();
  expect(await listModels(database)).toMatchObject([{ status: 'incompatible' }]);
});
