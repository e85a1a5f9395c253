import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { buildPdf, createLeasePages } from '../../../test/documents/buildPdf';
import {
  completeTurn,
  CONVERSATION_ID,
  createRecordingLlm,
  listMessages,
  sendMessage,
  startChatRuntime,
} from '../../../test/support/chat';
import { writePickedFile } from '../../../test/support/testPhone';
import { waitUntil } from '../../../test/support/waitUntil';
import { attachments } from '../../database/schema/chat';
import { memoryChunks } from '../../database/schema/memory';
import { models } from '../../database/schema/models';
import {
  listCitations,
  listConversationAttachments,
  listDraftAttachments,
  NEW_AGENT_DRAFT_KEY,
  NEW_CHAT_DRAFT_KEY,
} from '..';

async function startChat() {
  const { llm, prompts } = createRecordingLlm();
  return { ...(await startChatRuntime({ llm })), prompts };
}

function attachLease(runtime, pageCount?) {
  const file = writePickedFile('lease.pdf', buildPdf(createLeasePages(pageCount)));
  return runtime.attachments.addAttachment(CONVERSATION_ID, { type: 'file', file });
}

async function attachPhoto(runtime) {
  const bytes = await sharp({
    create: { width: 3000, height: 1500, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await runtime.attachments.addAttachment(CONVERSATION_ID, {
    type: 'photo',
    file: writePickedFile('photo.jpg', bytes),
  });
}

async function listLeftovers({ database, services }) {
  return [
    ...(await database.select().from(attachments)),
    ...(await database.select().from(memoryChunks)),
    ...(await services.fileSystem.listDirectory('attachments')),
  ];
}

describe('a long document', () => {
  it('is cited by the pages that match the question', async () => {
    const { runtime } = await startChat();
    await attachLease(runtime);

    const reply = await completeTurn(runtime, 'Can I bring my dog?');

    expect(
      (await listCitations(runtime.database, reply.id)).map(citation => citation.pageNumber)
    ).toEqual([6, 11]);
  });

  it('is retrieved from in later turns', async () => {
    const { runtime, prompts } = await startChat();
    await attachLease(runtime);
    await completeTurn(runtime, 'Hello');

    await completeTurn(runtime, 'How much is the deposit?');

    expect(prompts.at(-1).messages.at(-1).content).toContain('deposit of $300');
  });

  it('is read to its last page for a summary', async () => {
    const { runtime, prompts } = await startChat();
    await attachLease(runtime, 40);

    await completeTurn(runtime, 'Summarize this');

    const readText = prompts.map(prompt => prompt.messages.at(-1).content).join();
    expect(createLeasePages(40).filter(page => !readText.includes(page.slice(0, 12)))).toEqual([]);
  });

  it('is read only once for two summaries', async () => {
    const { runtime, prompts } = await startChat();
    await attachLease(runtime, 40);
    await completeTurn(runtime, 'Summarize this');
    prompts.length = 0;

    await completeTurn(runtime, 'Give me a shorter summary');

    expect(prompts).toHaveLength(1);
  });

  it('leaves nothing when canceled', async () => {
    const { runtime } = await startChat();
    const { pendingAttachment } = runtime.attachments;
    pendingAttachment.subscribe(pending => pending?.pageNumber === 3 && pending.controller.abort());

    await expect(attachLease(runtime)).rejects.toMatchObject({ code: 'aborted' });

    expect(await listLeftovers(runtime)).toEqual([]);
  });

  it('leaves nothing after a kill', async () => {
    const { phone, runtime } = await startChat();
    attachLease(runtime, 300);
    await waitUntil(() => runtime.attachments.pendingAttachment.getState()?.pageNumber > 2);

    expect(await listLeftovers(await phone.startRuntime())).toEqual([]);
  });

  it('stays with its message when that is edited', async () => {
    const { runtime } = await startChat();
    await attachLease(runtime);
    await completeTurn(runtime, 'Hello');
    const [replacedMessage] = await listMessages(runtime);

    await (
      await runtime.chat.sendMessage({
        conversationId: CONVERSATION_ID,
        text: 'Edited',
        modelId: null,
        replacedMessage,
      })
    ).finished;

    expect(await listConversationAttachments(runtime.database, CONVERSATION_ID)).toMatchObject([
      { name: 'lease.pdf' },
    ]);
  });
});

it.each([NEW_CHAT_DRAFT_KEY, NEW_AGENT_DRAFT_KEY])(
  'keeps the attachment of the draft %s across a restart',
  async draftKey => {
    const { phone, runtime } = await startChat();
    await runtime.attachments.addAttachment(draftKey, { type: 'text', name: 'Note', text: 'Milk' });

    const { database } = await phone.startRuntime();

    expect(await listDraftAttachments(database, draftKey)).toMatchObject([{ name: 'Note' }]);
  }
);

it('puts a short text into its message whole', async () => {
  const { runtime, prompts } = await startChat();
  await runtime.attachments.addAttachment(CONVERSATION_ID, {
    type: 'text',
    name: 'Note',
    text: 'Buy oat milk',
  });
  await completeTurn(runtime, 'First');

  await completeTurn(runtime, 'Second');

  expect(prompts.at(-1).messages[1].content).toBe('[Attached: Note]\nBuy oat milk\n[End]\n\nFirst');
});

describe('a photo', () => {
  async function sendPhoto() {
    const chat = await startChat();
    await chat.runtime.database
      .update(models)
      .set({ kind: 'vision' })
      .where(eq(models.id, chat.model.id));
    await attachPhoto(chat.runtime);
    await completeTurn(chat.runtime, 'What is this?');
    return chat;
  }

  it('reaches a vision model upright and downscaled', async () => {
    const { prompts } = await sendPhoto();

    const [imagePath] = prompts[0].messages.at(-1).imagePaths;

    expect(await sharp(imagePath).metadata()).toMatchObject({ width: 512, height: 1024 });
  });

  it('is deleted with its conversation', async () => {
    const { runtime } = await sendPhoto();

    await runtime.chat.deleteConversation(CONVERSATION_ID);

    expect(await listLeftovers(runtime)).toEqual([]);
  });

  it('is refused for a text-only model', async () => {
    const { runtime } = await startChat();
    await attachPhoto(runtime);

    await expect(sendMessage(runtime, 'What is this?')).rejects.toMatchObject({
      code: 'vision_model_required',
    });
  });
});
