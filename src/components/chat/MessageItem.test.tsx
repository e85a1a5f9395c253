import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { seedConversation } from '../../../dev/scenarios/chat';
import { createTestPhone } from '../../../test/support/testPhone';
import { listRecentMessages } from '../../chat';
import { DialogProvider } from '../../design';
import { RuntimeProvider } from '../../state';
import { MessageItem } from './MessageItem';

it('re-renders no other message for a streamed token', async () => {
  const runtime = await createTestPhone().startRuntime();
  const conversationId = await seedConversation(runtime, 'Chat', 0, [
    'One',
    'Two',
    'Three',
    { status: 'streaming' },
  ]);
  const messages = await listRecentMessages(runtime.database, conversationId, 4);
  const renderedIds = [];
  render(
    <RuntimeProvider runtime={runtime}>
      <DialogProvider>
        {messages.map(message => (
          <Profiler key={message.id} id={message.id} onRender={id => renderedIds.push(id)}>
            <MessageItem message={message} isLast={false} commands={{}} />
          </Profiler>
        ))}
      </DialogProvider>
    </RuntimeProvider>
  );
  renderedIds.length = 0;

  act(() =>
    runtime.chat.activeReplies.setState({
      [conversationId]: { messageId: messages[3].id, text: 'Four', reasoning: '' },
    })
  );

  expect(screen.getByText('Four')).toBeVisible();
  expect(renderedIds).toEqual([messages[3].id]);
});
