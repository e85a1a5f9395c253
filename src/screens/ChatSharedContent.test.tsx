import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { buildSamplePhoto } from '../../dev/scenarios/chatMemory';
import { startChatRuntime } from '../../test/support/chat';
import '../../test/support/launchApp';
import { DialogProvider } from '../design';
import { RuntimeProvider } from '../state';
import { ChatScreen } from './ChatScreen';

it.each([
  [{ type: 'text', name: 'Team call', text: 'We ship on Friday.' }, 'Remove Team call'],
  [{ type: 'image', path: 'coast.jpg' }, 'Remove Photo'],
])('opens a new chat with %j attached', async (attachment, expectedLabel) => {
  const { runtime } = await startChatRuntime();
  await runtime.services.fileSystem.writeBytes('coast.jpg', await buildSamplePhoto());
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  render(
    <SafeAreaProvider>
      <KeyboardProvider>
        <RuntimeProvider runtime={runtime}>
          <DialogProvider>
            <NavigationContainer>
              <ChatScreen route={{ params: { attachment } }} />
            </NavigationContainer>
          </DialogProvider>
        </RuntimeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeVisible();
});
