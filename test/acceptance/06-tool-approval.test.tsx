import { screen } from '@testing-library/react-native';
import { importModelBytes } from '../../dev/node/importModelBytes';
import { toolCalls } from '../../src/database/schema/agent';
import { buildAgentModel } from '../models/chatModel';
import { launchScenario, pressControl, typeText } from '../support/launchApp';

test('check 6, tool approval: llama.cpp proposes a call, Deny keeps it from running, and the reply says so', async () => {
  const phone = await launchScenario({
    seedData: runtime => importModelBytes(runtime, { 'model.gguf': buildAgentModel() }),
  });
  await pressControl('Agent, Uses your tools');
  await typeText('Message', 'What time is it?');
  await pressControl('Send');
  expect(await screen.findByText('Check the date and time?')).toBeVisible();

  await pressControl('Deny');

  expect(await screen.findByText('You denied the request.')).toBeVisible();
  expect(phone.state.getState().playedHaptics).toEqual(['warning']);
  const { database } = await phone.startRuntime();
  expect(await database.select().from(toolCalls)).toMatchObject([
    { tool: 'date_time', status: 'denied', resultJson: null },
  ]);
});
