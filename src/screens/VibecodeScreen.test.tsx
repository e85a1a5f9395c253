import { screen, waitFor } from '@testing-library/react-native';
import { sampleModels } from '../../dev/scenarios/common';
import { lapsedWithoutModel, projects } from '../../dev/scenarios/vibecode';
import { launchScenario, pressControl, typeText } from '../../test/support/launchApp';

it('opens Premium for a free user', async () => {
  await launchScenario(sampleModels);

  await pressControl('Vibecode, Premium');

  expect(await screen.findByText('Make more')).toBeVisible();
});

it('exports a project after Premium has lapsed', async () => {
  const phone = await launchScenario(lapsedWithoutModel);
  await pressControl(/Vibecode, Build/);
  await pressControl('Options for Water tracker');

  await pressControl('Export as HTML');

  await waitFor(() =>
    expect(phone.state.getState().sharedItems).toEqual([
      { fileName: 'Water tracker.html', text: expect.stringContaining('Water today') },
    ])
  );
});

it('saves a manual edit as a new version', async () => {
  await launchScenario(projects);
  await pressControl(/Vibecode, Build/);
  await pressControl(/^Streak counter/);
  await pressControl('Edit index.html');

  await typeText('Code', '<h1>Mine</h1>');
  await pressControl('Save as new version');
  await pressControl('Versions');

  expect(await screen.findByText('Edited index.html by hand')).toBeVisible();
});
