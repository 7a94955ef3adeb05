import { text as readText } from 'node:stream/consumers';

import { editNote } from '@atrium/domain/notes/edit-commands';
import { noteBlockKind } from '@atrium/domain/notes/rows';

import { addNote } from '../support/notes.ts';
import { expectAccessible, getButton, getField, goOffline, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

function readBlocks(page) {
  return page
    .locator('main textarea:not([aria-label=Title])')
    .evaluateAll((inputs) => inputs.map((input) => input.value));
}

async function expectBlocks(page, texts) {
  await expect.poll(() => readBlocks(page)).toEqual(texts);
}

async function focusBlockEnd(page, label) {
  await getField(page, label).click();
  await page.keyboard.press('End');
}

async function openNote(page, person, markdown, options) {
  const note = await addNote(person, markdown, options);
  await signIn(page, person, `/notes/${note.noteId}`);
  return note;
}

test('a note is typed with shortcuts and the toolbar, and exported as Markdown @both', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.maya, '/notes');
  await getButton(page, 'New note').first().click();
  await expect(getField(page, 'Text')).toBeVisible();
  await getField(page, 'Title').fill('Plan');
  await page.keyboard.type('\n## Steps\n1. Survey\nBuild\n\nOrder racks');
  await getButton(page, 'Checklist').click();
  await page.keyboard.type(' today');
  await page.getByRole('checkbox', { name: 'Order racks today' }).click();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await getButton(page, 'Note actions').click();
  await page.getByRole('menuitem', { name: 'Export as Markdown' }).click();

  expect(await readText(await (await download).createReadStream())).toBe(
    '# Plan\n\n## Steps\n\n1. Survey\n2. Build\n\n- [x] Order racks today\n',
  );
});

test('keys split, cross and join blocks, and undo reverts a join', async ({ page, workspace }) => {
  await openNote(page, workspace.maya, 'NorthSouth');
  await focusBlockEnd(page, 'Text');
  for (let count = 0; count < 'South'.length; count += 1) await page.keyboard.press('ArrowLeft');

  for (const key of ['Enter', 'ArrowUp', '1', 'ArrowDown', 'ArrowLeft']) await page.keyboard.press(key);
  await expectBlocks(page, ['1North', 'South']);

  await page.keyboard.press('Backspace');
  await expectBlocks(page, ['1NorthSouth']);

  await page.keyboard.press('ControlOrMeta+z');
  await expectBlocks(page, ['1North', 'South']);
});

test('a long paste becomes blocks, and typing continues in view at its end', async ({
  page,
  workspace: { maya },
}) => {
  const { noteId } = await openNote(page, maya, '');
  await getField(page, 'Text').click();

  await page.keyboard.insertText(`${'- Item\n'.repeat(300)}> Last`);
  await page.keyboard.type(' line');

  await expect(getField(page, 'Quote')).toHaveValue('Last line');
  await expect(getField(page, 'Quote')).toBeInViewport();
  await expect.poll(() => maya.listRows(noteBlockKind, { noteId })).toHaveLength(301);
});

test('a Japanese composition survives a remote edit of its block', async ({
  page,
  workspace: { maya, jonas },
}) => {
  const { noteId, blocks } = await openNote(page, maya, '# Trip\nTo ', { editors: [jonas] });
  const session = await page.context().newCDPSession(page);
  const compose = (text) =>
    session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  await focusBlockEnd(page, 'Text');

  await compose('とう');
  await jonas.createRow(editNote, {
    noteId,
    blocks: blocks.map((block) => ({ ...block, baseText: block.text, text: 'Remote' })),
  });
  await expect(getField(page, 'Heading 1')).toHaveValue('Remote');
  await compose('とうきょう');
  await session.send('Input.insertText', { text: '東京' });

  await expectBlocks(page, ['Remote', 'To 東京']);
  await expect.poll(() => maya.getRow(noteBlockKind, blocks[1].id)).toMatchObject({ text: 'To 東京' });
});

test("a colleague's edits show live with their position, and leave the caret in place", async ({
  page,
  workspace: { maya, jonas },
  openBrowser,
}) => {
  const { noteId } = await openNote(page, maya, 'Dock 4', { editors: [jonas] });
  const colleaguePage = await openBrowser(jonas, `/notes/${noteId}`);
  await focusBlockEnd(page, 'Text');
  await page.keyboard.press('ArrowLeft');

  await getField(colleaguePage, 'Text').click();
  await colleaguePage.keyboard.press('Home');
  await colleaguePage.keyboard.type('\nNew ');
  await expectBlocks(page, ['', 'New Dock 4']);
  await expect(page.getByRole('img', { name: 'Jonas Lind is editing here' })).toBeVisible();
  await page.keyboard.type('1');

  await expectBlocks(colleaguePage, ['', 'New Dock 14']);
});

test('offline edits merge, and the author of replaced text brings it back @offline', async ({
  page,
  workspace: { maya, jonas },
  openBrowser,
}) => {
  const { noteId } = await openNote(page, maya, 'Opens in', { editors: [jonas] });
  const colleaguePage = await openBrowser(jonas, `/notes/${noteId}`);
  await expectBlocks(page, ['Opens in']);
  await goOffline(page);

  await focusBlockEnd(page, 'Text');
  await page.keyboard.type(' May\nFrom Maya');
  await focusBlockEnd(colleaguePage, 'Text');
  await colleaguePage.keyboard.type(' June\nFrom Jonas');
  await expect.poll(() => jonas.listRows(noteBlockKind, { text: 'From Jonas' })).toHaveLength(1);
  await page.context().setOffline(false);
  await getButton(colleaguePage, 'Bring back').click();

  for (const editorPage of [page, colleaguePage]) {
    await expect
      .poll(async () => new Set(await readBlocks(editorPage)))
      .toEqual(new Set(['Opens in May', 'Opens in June', 'From Maya', 'From Jonas']));
  }
});

test('a link to a block opens the note at that block', async ({ page, workspace: { maya } }) => {
  const { blocks } = await addNote(maya, `${'Line\n'.repeat(200)}> Target`);

  await signIn(page, maya, `/link/noteBlock/${blocks.at(-1).id}`);

  await expect(getField(page, 'Quote')).toBeInViewport();
});

test('blocks that are selected by a drag are cut, and pasted over others', async ({
  page,
  context,
  workspace,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openNote(page, workspace.maya, '# One\n- Two\n> Three\nFour');
  await getField(page, 'Heading 1').hover();
  await page.mouse.down();
  await getField(page, 'Bulleted list').hover();
  await page.mouse.up();

  await page.keyboard.press('ControlOrMeta+x');
  await expectBlocks(page, ['', 'Three', 'Four']);

  await focusBlockEnd(page, 'Quote');
  await page.keyboard.press('Shift+ArrowDown');
  await page.keyboard.press('ControlOrMeta+v');
  await expectBlocks(page, ['', 'One', 'Two']);
});

test('typing replaces a note that is selected whole', async ({ page, workspace }) => {
  await openNote(page, workspace.maya, '# One\nTwo');
  await focusBlockEnd(page, 'Text');

  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('New');

  await expectBlocks(page, ['New']);
});
