import { screen } from '@testing-library/react-native';
import { sampleModels } from '../../dev/scenarios/common';
import { createFakeLlm } from '../../dev/fakes/fakeLlm';
import { launchScenario, pressControl } from '../../test/support/launchApp';

async function fixExample(scenario) {
  await launchScenario(scenario);
  await pressControl(/^Writing/);
  await pressControl(/Fix a quick note/);
  await pressControl('Fix grammar');
}

it('marks a corrected word', async () => {
  await fixExample(sampleModels);

  expect(await screen.findByText('tomorow')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('uses the output as the next input', async () => {
  await fixExample(sampleModels);

  await pressControl('Use as input');

  expect(await screen.findByDisplayValue(/^They’re going/)).toBeVisible();
});

it('says that a stopped result is incomplete', async () => {
  await fixExample({
    ...sampleModels,
    overrideServices: () => ({ llm: createFakeLlm({ stallAfterTokenCount: 2 }) }),
  });

  await pressControl('Stop');

  expect(await screen.findByText('Stopped before the end.')).toBeVisible();
});
