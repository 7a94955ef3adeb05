import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { testConnection } from '@atrium/domain/connections/requests';
import { openAiModel } from '@atrium/server/adapters/openai-model';
import { execa } from 'execa';
import { afterAll, expect, test } from 'vitest';

import { askQuestion, configureLanguageModel } from '../support/assistant.ts';
import { createGroup, postMessage } from '../support/chat.ts';
import { findFreePort } from '../support/loopback.ts';
import { startTestServer } from '../support/server.ts';
import { waitUntil } from '../support/wait.ts';
import { createRandomModel } from './support/random-model.ts';

const ANSWER_TOKEN_COUNT = 12;

const port = await findFreePort();
const settings = { baseUrl: `http://127.0.0.1:${port}/v1`, model: 'random', apiKey: 'test-key' };
const directory = await mkdtemp(join(tmpdir(), 'atrium-llama-'));
const modelPath = join(directory, 'random.gguf');
await writeFile(modelPath, createRandomModel());

const llamaServer = execa({ reject: false })`llama-server --model ${modelPath} --host 127.0.0.1 --port ${port}
  --api-key ${settings.apiKey} --ctx-size 4096 --n-predict ${ANSWER_TOKEN_COUNT} --parallel 1 --threads 1
  --chat-template chatml --offline`;
afterAll(async () => {
  llamaServer.kill();
  await llamaServer;
  await rm(directory, { recursive: true });
});
await Promise.race([
  waitUntil(() =>
    fetch(`${settings.baseUrl}/health`).then(
      (response) => response.ok,
      () => false,
    ),
  ),
  llamaServer.then(({ message }) => Promise.reject(new Error(`llama-server exited: ${message}`))),
]);

const server = await startTestServer({ ports: { languageModel: openAiModel } });
const { id: workspaceId, maya, jonas, administrator } = await server.createWorkspace();

async function collectPieces(overrides, content, onPiece) {
  const controller = new AbortController();
  const pieces = [];
  for await (const piece of openAiModel.streamAnswer(
    { ...settings, ...overrides },
    [{ role: 'user', content }],
    controller.signal,
  )) {
    if (piece) pieces.push(piece);
    onPiece?.(controller);
  }
  return pieces;
}

test('streams an answer token by token', async () => {
  expect(await collectPieces({}, 'Hello')).toHaveLength(ANSWER_TOKEN_COUNT);
});

test('reports a wrong key', async () => {
  await expect(collectPieces({ apiKey: 'wrong-key' }, 'Hello')).rejects.toMatchObject({
    failure: 'invalidKey',
  });
});

test('reports a prompt that exceeds the context', async () => {
  await expect(collectPieces({}, 'Hello '.repeat(2000))).rejects.toMatchObject({ failure: 'promptTooLong' });
});

test('rejects with the reason of an abort', async () => {
  const abortStream = (controller) => controller.abort(new Error('Stopped by the test'));

  await expect(collectPieces({}, 'Hello', abortStream)).rejects.toThrow('Stopped by the test');
});

test("passes the console's connection test", async () => {
  const state = await administrator.sendRequest(testConnection, { name: 'languageModel', settings });

  expect(state).toMatchObject({ isWorking: true });
});

test('answers a question and its follow-up', async () => {
  await configureLanguageModel(server.platform, workspaceId, settings);
  await postMessage(jonas, await createGroup(maya, [jonas]), 'The depot opens in March.');
  const { chatId } = await askQuestion(maya, 'When does the depot open?');

  const { status, answer } = await askQuestion(maya, 'Who said that?', { chatId });

  expect([status, answer.split(' ').length]).toEqual(['done', ANSWER_TOKEN_COUNT]);
});
