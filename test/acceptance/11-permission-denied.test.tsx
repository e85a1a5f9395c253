import { screen } from '@testing-library/react-native';
import { denied } from '../../dev/scenarios/speech';
import { launchScenario, pressControl } from '../support/launchApp';

test('check 11, permission denied: Record explains the denied microphone, and offers Open Settings', async () => {
  await launchScenario(denied);
  await pressControl(/^Transcribe, Audio to text/);
  await pressControl('Record');

  expect(await screen.findByText('The microphone is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
