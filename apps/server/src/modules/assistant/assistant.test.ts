import { once } from 'node:events';

import { deleteAssistantChat, stopAnswer } from '@atrium/domain/assistant/commands';
import { assistantTurnKind } from '@atrium/domain/assistant/rows';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { setModuleEnabled } from '@atrium/domain/organisation/commands';
import { askQuestion, configureLanguageModel, startTurn } from '@atrium/test/assistant';
import { createGroup, fetchMessageBodies, postMessage } from '@atrium/test/chat';
import { createOpportunity } from '@atrium/test/crm';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { ModelError } from '#ports/language-model';

import { failAbandonedAnswers } from './running-answers.ts';

const streamAnswer = vi.fn(async function* (_settings, _messages, _signal) {
  yield 'Noted [1].';
});
const server = await startTestServer({ ports: { languageModel: { streamAnswer } } });
const workspace = await server.createWorkspace();
const { maya, jonas, priya, administrator } = workspace;
const conversationId = await createGroup(maya, [jonas]);
const messageId = await postMessage(jonas, conversationId, 'We promised Northwind a discount of 8%.');
const QUESTION = 'What did we promise Northwind?';

const getLastPrompt = () => streamAnswer.mock.lastCall[1].map((message) => message.content).join('');

async function* streamUntilAborted(_settings, _messages, signal) {
  yield 'The first words';
  await once(signal, 'abort');
  signal.throwIfAborted();
}

async function startEndlessAnswer() {
  streamAnswer.mockImplementationOnce(streamUntilAborted);
  const id = await startTurn(maya, QUESTION);
  await expect
    .poll(() => maya.getRow(assistantTurnKind, id))
    .toMatchObject({ status: 'answering', answer: 'The first words' });
  return id;
}

beforeEach(async () => {
  streamAnswer.mockClear();
  await configureLanguageModel(server.platform, workspace.id);
});

describe('the prompt', () => {
  test('holds a readable message with its author', async () => {
    await askQuestion(maya, QUESTION);

    expect(getLastPrompt()).toMatch(/Jonas Lind.*a discount of 8%/);
  });

  test("holds nothing of others' conversations and private opportunities", async () => {
    await postMessage(jonas, await createGroup(jonas, [priya]), 'Northwind is confidential');
    await createOpportunity(jonas, { title: 'Confidential Northwind takeover', isPrivate: true });

    await askQuestion(maya, QUESTION);

    expect(getLastPrompt()).not.toMatch(/confidential/i);
  });

  test('holds nothing of a disabled module', async () => {
    await createOpportunity(maya, { title: 'Northwind renewal' });
    await askQuestion(maya, QUESTION);
    expect(getLastPrompt()).toContain('renewal');
    await administrator.sendCommand(setModuleEnabled, { module: 'crm', isEnabled: false });
    onTestFinished(() => administrator.sendCommand(setModuleEnabled, { module: 'crm', isEnabled: true }));

    await askQuestion(maya, QUESTION);

    expect(getLastPrompt()).not.toContain('renewal');
  });

  test('holds nothing of an unreadable context', async () => {
    await askQuestion(priya, 'Reply', {
      mode: 'draft',
      context: { kind: 'conversation', id: conversationId },
    });

    expect(getLastPrompt()).not.toContain('discount');
  });

  test('holds the open thread and no other message', async () => {
    const parentId = await postMessage(maya, conversationId, 'Which carrier?');
    const replyId = await postMessage(jonas, conversationId, 'Bluefen is cheapest.', { parentId });

    const { sources } = await askQuestion(maya, 'Summarise this thread', {
      context: { kind: 'message', id: parentId },
    });

    expect(sources.map((source) => source.id)).toEqual([parentId, replyId]);
  });

  test('of a follow-up holds the earlier answer and its topic', async () => {
    const { chatId } = await askQuestion(maya, QUESTION);

    await askQuestion(maya, 'Who said that?', { chatId });

    expect(getLastPrompt()).toMatch(/Noted\..*a discount of 8%/s);
  });

  test("of a follow-up holds nothing of someone else's chat", async () => {
    const { chatId } = await askQuestion(maya, QUESTION);

    await askQuestion(priya, 'Continue', { chatId, mode: 'draft' });

    expect(getLastPrompt()).not.toContain('Northwind');
  });

  test('of a follow-up drops an answer whose source became unreadable', async () => {
    const id = await createOpportunity(jonas, { title: 'Quillby merger' });
    streamAnswer.mockReturnValueOnce(['It is a merger [1].']);
    const { chatId } = await askQuestion(maya, 'What about Quillby?');
    await jonas.sendCommand(opportunityCommands.update, { id, isPrivate: true });

    await askQuestion(maya, QUESTION, { chatId });

    expect(getLastPrompt()).not.toContain('merger');
  });

  test('stays within maxPromptLength', async () => {
    await configureLanguageModel(server.platform, workspace.id, { maxPromptLength: 2000 });
    for (let index = 0; index < 8; index += 1) {
      await postMessage(maya, conversationId, 'Inventory. '.repeat(500));
    }

    await askQuestion(maya, 'What about the inventory?');

    expect(getLastPrompt().length).toBeLessThanOrEqual(2000);
  });
});

describe('an answer', () => {
  test('loses the citations of anything that was not retrieved', async () => {
    streamAnswer.mockReturnValueOnce(['A discount [1, 7', '] and a free pilot [4', '2].']);

    expect(await askQuestion(maya, 'Which discount?')).toMatchObject({
      answer: 'A discount [1] and a free pilot.',
      sources: [{ kind: 'message', id: messageId }],
    });
  });

  test('says that nothing was found without asking the model', async () => {
    const { answer } = await askQuestion(maya, 'Who feeds the giraffes?');

    expect(answer).toContain('I found nothing');
    expect(streamAnswer).not.toHaveBeenCalled();
  });

  test('is stopped with its text so far, which ends the request to the model', async () => {
    const id = await startEndlessAnswer();

    await verifyCommand(server, { sender: maya, outsider: jonas }, stopAnswer, { id });

    expect(await maya.getRow(assistantTurnKind, id)).toMatchObject({
      status: 'stopped',
      answer: 'The first words',
    });
    await expect.poll(() => streamAnswer.mock.lastCall[2].aborted).toBe(true);
  });

  test('is failed by maintenance once it is abandoned', async () => {
    const id = await startEndlessAnswer();
    server.clock.advance({ minutes: 31 });

    await failAbandonedAnswers({ platform: server.platform, workspaceId: workspace.id });

    expect(await maya.getRow(assistantTurnKind, id)).toMatchObject({ status: 'failed' });
  });

  test('in draft mode has no citations, and sends nothing', async () => {
    const bodiesBefore = await fetchMessageBodies(maya, conversationId);

    const { answer } = await askQuestion(maya, 'Agree', {
      mode: 'draft',
      context: { kind: 'conversation', id: conversationId },
    });

    expect(answer).toBe('Noted.');
    expect(await fetchMessageBodies(maya, conversationId)).toEqual(bodiesBefore);
  });

  test('is deleted with its chat', async () => {
    const { chatId } = await askQuestion(maya, QUESTION);

    await verifyCommand(server, { sender: maya, outsider: jonas }, deleteAssistantChat, { chatId });

    expect(await maya.listRows(assistantTurnKind, { chatId })).toEqual([]);
  });
});

describe('a failure', () => {
  test.each([
    ['invalidKey', /refused the API key/],
    ['promptTooLong', /too long for the language model/],
  ])('%s is explained beside the question', async (failure, message) => {
    streamAnswer.mockImplementationOnce(() => {
      throw new ModelError(failure);
    });

    expect(await askQuestion(maya, QUESTION)).toMatchObject({
      question: QUESTION,
      status: 'failed',
      error: expect.stringMatching(message),
    });
  });

  test('of a silent model is a timeout', async () => {
    await configureLanguageModel(server.platform, workspace.id, { timeoutSeconds: 1 });
    streamAnswer.mockImplementationOnce(streamUntilAborted);

    expect((await askQuestion(maya, QUESTION)).error).toContain('took too long');
  });

  test('without a model names who can set one', async () => {
    const otherWorkspace = await server.createWorkspace();

    await expect(startTurn(otherWorkspace.maya, QUESTION)).rejects.toThrow(
      /no language model yet. An administrator/,
    );
  });

  test('of a question that fills the whole prompt is a refusal', async () => {
    await configureLanguageModel(server.platform, workspace.id, { maxPromptLength: 2000 });

    await expectRefusal(startTurn(maya, 'Northwind? '.repeat(200)), 'too_large');
  });
});
