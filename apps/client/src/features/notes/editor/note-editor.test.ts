import { formatMarkdown } from '@atrium/domain/notes/markdown';
import { noteBlockKind, noteRevisionKind } from '@atrium/domain/notes/rows';
import { addNote } from '@atrium/test/notes';
import { startTestServer } from '@atrium/test/server';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { NoteEditor } from './note-editor.ts';

const server = await startTestServer();
const { maya, jonas } = await server.createWorkspace();
const devices = [await server.connectDevice(maya), await server.connectDevice(jonas)];

/** The first pass sends each outbox, and the second delivers them to the other device. */
async function synchronizeOnlineDevices() {
  for (const device of [...devices, ...devices]) {
    if (device.network.isOnline) await device.synchronize();
  }
}

async function openEditors(markdown) {
  const { noteId } = await addNote(maya, markdown, { editors: [jonas] });
  await synchronizeOnlineDevices();

  const errors = [];
  const editors = devices.map(({ client }) => new NoteEditor(client, noteId, (error) => errors.push(error)));
  for (const editor of editors) onTestFinished(editor.buffer.open());
  return { noteId, editors, errors };
}

function insertText(editor, blockIndex, offset, insertedText) {
  editor.replaceText(editor.buffer.blocks[blockIndex].id, { start: offset, end: offset, insertedText });
}

async function sendChanges(editor) {
  await editor.buffer.flush();
  await synchronizeOnlineDevices();
}

const getMarkdown = (editor) => formatMarkdown('', editor.buffer.blocks);

test.each([
  ['Enter continues a list', '- ab', 1, '\n', '- a\n- b\n'],
  ['Enter ends a heading', '# ab', 1, '\n', '# a\n\nb\n'],
  ['Enter in code adds a line', '```\nab\n```', 1, '\n', '```\na\nb\n```\n'],
  ['a typed marker sets the type', 'ab', 0, '> ', '> ab\n'],
  ['pasted lines join the text around them', 'ab', 1, '1\n2\n3', 'a1\n\n2\n\n3b\n'],
  ['pasted Markdown keeps its types', 'ab', 2, '# 1\n- 2', 'ab\n\n# 1\n\n- 2\n'],
])('%s', async (_name, markdown, offset, insertedText, expected) => {
  const [editor] = (await openEditors(markdown)).editors;

  insertText(editor, 0, offset, insertedText);

  expect(getMarkdown(editor)).toBe(expected);
});

async function openWithSelection() {
  const { editors } = await openEditors('a\n- b\n- c\nd');
  editors[0].focusBlockAt(2, 0);
  editors[0].selectBlocks(1);
  return editors;
}

test('selected blocks are copied as Markdown, in their order', async () => {
  const [editor] = await openWithSelection();

  expect(editor.getSelectedMarkdown()).toBe('- b\n- c\n');
});

test('a paste replaces the selected blocks, and one undo brings them back', async () => {
  const [editor] = await openWithSelection();

  editor.replaceSelection('# 1\n2');
  expect(getMarkdown(editor)).toBe('a\n\n# 1\n\n2\n\nd\n');

  editor.revertEdit('undo');
  expect(getMarkdown(editor)).toBe('a\n\n- b\n- c\n\nd\n');
});

test('deleting a selection keeps a block that a colleague has since added inside it', async () => {
  const [editor, colleagueEditor] = await openWithSelection();
  insertText(colleagueEditor, 1, 1, '\n- new');
  await sendChanges(colleagueEditor);

  editor.replaceSelection('');

  expect(getMarkdown(editor)).toBe('a\n\n- new\n\nd\n');
});

test('undo removes one word at a time', async () => {
  const [editor] = (await openEditors('')).editors;
  'one two'.split('').forEach((character, offset) => insertText(editor, 0, offset, character));

  editor.revertEdit('undo');

  expect(getMarkdown(editor)).toBe('one\n');
});

test('redo repeats an undone paste', async () => {
  const [editor] = (await openEditors('a')).editors;
  insertText(editor, 0, 1, '1\n2');
  editor.revertEdit('undo');
  expect(getMarkdown(editor)).toBe('a\n');

  editor.revertEdit('redo');

  expect(getMarkdown(editor)).toBe('a1\n\n2\n');
});

test("undo leaves a colleague's later text alone", async () => {
  const [editor, colleagueEditor] = (await openEditors('a')).editors;
  insertText(editor, 0, 1, 'b');
  await sendChanges(editor);
  insertText(colleagueEditor, 0, 2, 'c');
  await sendChanges(colleagueEditor);

  editor.revertEdit('undo');

  expect(getMarkdown(editor)).toBe('abc\n');
});

test('an oversized paste is refused without the typing before it', async () => {
  const {
    editors: [editor],
    errors,
  } = await openEditors('a');
  insertText(editor, 0, 1, 'b');

  insertText(editor, 0, 2, 'x'.repeat(50_000));
  await sendChanges(editor);

  expect(errors).toMatchObject([{ problem: { code: 'invalid_input' } }]);
  expect(getMarkdown(editor)).toBe('ab\n');
});

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom('type', 'type', 'split', 'paste', 'join', 'format', 'toggleConnection'),
  blockSeed: fc.nat(),
  wordSeed: fc.nat(),
});

/** Edits only at word boundaries, so that each word can be searched for later. Returns the words that it typed. */
function runStep(editor, { deviceIndex, action, blockSeed, wordSeed }, stepIndex) {
  const blockIndex = blockSeed % editor.buffer.blocks.length;
  const { id, text } = editor.buffer.blocks[blockIndex];
  const boundaries = [0, ...Array.from(text.matchAll(/;/g), (match) => match.index + 1)];
  const offset = boundaries[wordSeed % boundaries.length];
  const words = { type: [`t${stepIndex};`], paste: [`p${stepIndex};`, `q${stepIndex};`] }[action] ?? [];

  if (words.length > 0) insertText(editor, blockIndex, offset, words.join('\n'));
  if (action === 'split') insertText(editor, blockIndex, offset, '\n');
  if (action === 'join') editor.joinBlock(id, 'backward');
  if (action === 'format') editor.toggleType(id, 'bullet');
  if (action === 'toggleConnection') devices[deviceIndex].setOnline(!devices[deviceIndex].network.isOnline);
  return words;
}

test('editors converge, and every typed word is in the note or its history', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
    async (steps) => {
      const { noteId, editors, errors } = await openEditors('first;\nsecond;');
      const typedWords = ['first;', 'second;'];
      for (const [stepIndex, step] of steps.entries()) {
        typedWords.push(...runStep(editors[step.deviceIndex], step, stepIndex));
        await sendChanges(editors[step.deviceIndex]);
      }
      for (const device of devices) {
        device.setOnline(true);
        await synchronizeOnlineDevices();
      }

      const blocks = await maya.listRows(noteBlockKind, { noteId, sort: 'position' });
      const storedRows = [...blocks, ...(await maya.listRows(noteRevisionKind, { noteId }))];
      expect([...errors, ...devices.flatMap((device) => device.listFailedEntries())]).toEqual([]);
      expect(editors.map((editor) => editor.buffer.blocks)).toEqual([blocks, blocks]);
      expect(typedWords.filter((word) => !storedRows.some(({ text }) => text.includes(word)))).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 11, numRuns: 10 });
});
