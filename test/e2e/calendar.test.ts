import { eventCommands } from '@atrium/domain/calendar/commands';
import { eventKind } from '@atrium/domain/calendar/rows';
import { mailMessageKind } from '@atrium/domain/mail/rows';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { taskCommands } from '@atrium/domain/tasks/commands';

import { buildCalendarText, createEvent, GUEST, listAgenda, REVIEW } from '../support/calendar.ts';
import { connectTestMailbox, createMailClient, saveMailServers, waitForMail } from '../support/mail.ts';
import { expectAccessible, getButton, getField, goOffline, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { activateByKeyboard, moveFocusTo } from './support/keyboard.ts';

// Eight hours ahead of the events' zone in winter, and seven in summer.
test.use({ timezoneId: 'Asia/Tokyo' });

const getGroup = (page, name) => page.getByRole('group', { name, exact: true });
const getBlock = (page, weekday) => getGroup(page, weekday).getByRole('link');

/** A link shows the week of its event, whatever today's date is. */
async function openWeek(page, person, eventId) {
  await signIn(page, person, `/link/event/${eventId}`);
  await expect(page.getByRole('heading', { name: /March 2100/ })).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Close')).toBeHidden();
}

async function movePointer(page, [weekday, hour]) {
  const { x, y, width, height } = await getGroup(page, weekday).boundingBox();
  await page.mouse.move(x + width / 2, y + (height * hour) / 24, { steps: 4 });
}

async function dragPointer(page, from, to) {
  await movePointer(page, from);
  await page.mouse.down();
  await movePointer(page, to);
  await page.mouse.up();
}

test('an event is created with a busy colleague and a meeting link @both', async ({
  page,
  workspace: { maya, jonas },
}) => {
  await createEvent(jonas, { title: 'Dentist' });
  await signIn(page, maya, '/calendar/new');

  await getField(page, 'Title').fill('Kickoff');
  await page.getByLabel('Start date').fill('2100-03-16');
  await page.getByLabel('Start time').fill('17:30');
  await getButton(page, 'Add colleagues').click();
  await page.getByRole('checkbox', { name: 'Jonas Lind' }).click();
  await getButton(page, 'Done').click();
  await expect(getGroup(page, 'Jonas Lind')).toContainText('Busy17:00–18:00');
  await page.getByRole('switch', { name: 'Meeting link' }).click();
  await expectAccessible(page);
  await getButton(page, 'Create event').click();

  await expect
    .poll(() => jonas.listRows(meetingKind))
    .toMatchObject([{ title: 'Kickoff', startsAt: '2100-03-16T08:30:00.000Z' }]);
});

test('the month jumps to a date of the day view', async ({ page, workspace: { maya } }) => {
  await createEvent(maya, { title: 'Audit', start: '2100-04-20T08:00:00Z', end: '2100-04-20T09:00:00Z' });
  await openWeek(page, maya, await createEvent(maya));

  await page.getByRole('tab', { name: 'Day', exact: true }).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('button', { name: /^Tuesday,? 20 April/ }).click();

  await expect(page.getByRole('link', { name: /^Audit/ })).toBeVisible();
  await expect(getGroup(page, 'Monday')).toHaveCount(0);
});

test('a drag over free time creates an event', async ({ page, workspace: { maya } }) => {
  await openWeek(page, maya, await createEvent(maya));

  await dragPointer(page, ['Thursday', 10.1], ['Thursday', 11.4]);
  await getField(page, 'Title').fill('Focus');
  await getButton(page, 'Create event').click();

  await expect(getBlock(page, 'Thursday')).toHaveAccessibleName('Focus, 10:00–11:30');
  await expectAccessible(page);
});

test('an event is moved and resized @offline', async ({ page, workspace: { maya } }) => {
  const id = await createEvent(maya, { start: '2100-03-16T02:00:00Z', end: '2100-03-16T03:00:00Z' });
  await openWeek(page, maya, id);
  await goOffline(page);

  await dragPointer(page, ['Tuesday', 11.5], ['Friday', 10.5]);
  await expect(getBlock(page, 'Friday')).toHaveAccessibleName('Review, 10:00–11:00');
  await dragPointer(page, ['Friday', 10.95], ['Friday', 12]);
  await expect(getBlock(page, 'Friday')).toHaveAccessibleName('Review, 10:00–12:00');
  await page.context().setOffline(false);

  await expect
    .poll(() => maya.getRow(eventKind, id))
    .toMatchObject({ start: '2100-03-19T01:00:00.000Z', end: '2100-03-19T03:00:00.000Z' });
});

test("a series follows its own zone's summer time", async ({ page, workspace: { maya } }) => {
  await openWeek(page, maya, await createEvent(maya, { rule: 'FREQ=WEEKLY' }));
  await expect(getBlock(page, 'Tuesday')).toHaveAccessibleName('Review, 17:00–18:00');

  await page.getByRole('button', { name: '30 March 2100' }).click();

  await expect(getBlock(page, 'Tuesday')).toHaveAccessibleName('Review, 16:00–17:00');
});

test('a step shows a change that arrived while the week was hidden', async ({
  page,
  workspace: { maya },
}) => {
  const id = await createEvent(maya, { rule: 'FREQ=WEEKLY' });
  await openWeek(page, maya, id);
  await maya.sendCommand(eventCommands.update, { id, title: 'Planning' });
  await expect(getBlock(page, 'Tuesday')).toContainText('Planning');

  await getButton(page, 'Later').click();

  await expect(getGroup(page, 'All day, Tuesday')).toContainText('23');
  await expect(getBlock(page, 'Tuesday')).toContainText('Planning');
});

test('this and later events of a series are renamed by keyboard', async ({ page, workspace: { maya } }) => {
  await openWeek(page, maya, await createEvent(maya, { rule: 'FREQ=DAILY;COUNT=3' }));

  await moveFocusTo(page.getByRole('tab', { name: 'Week' }));
  await activateByKeyboard(getBlock(page, 'Wednesday'));
  await activateByKeyboard(getButton(page, 'Edit event'));
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('Demo');
  await page.keyboard.press('Control+Enter');
  await activateByKeyboard(getButton(page, 'This and later events'));

  await expect
    .poll(() => listAgenda(maya))
    .toEqual(['03-16T08:00 Review', '03-17T08:00 Demo', '03-18T08:00 Demo']);
});

test('a repeat on two weekdays is set in the editor', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, `/calendar/${await createEvent(maya)}`);

  await getButton(page, 'Edit event').click();
  await getButton(page, 'Repeat: Does not repeat').click();
  await page.getByRole('menuitem', { name: 'Every week', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByLabel('Repeat until').fill('2100-03-23');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listAgenda(maya))
    .toEqual(['03-16T08:00 Review', '03-19T08:00 Review', '03-23T08:00 Review']);
});

test('a removed attendee loses the event', async ({ page, workspace: { maya, jonas } }) => {
  await signIn(page, maya, `/calendar/${await createEvent(maya, { attendeeIds: [jonas.id] })}`);

  await getButton(page, 'Edit event').click();
  await getButton(page, 'Remove Jonas Lind').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => jonas.listRows(eventKind)).toEqual([]);
});

test('an attendee accepts @phone', async ({ page, workspace: { maya, jonas } }) => {
  const id = await createEvent(maya, { attendeeIds: [jonas.id] });
  await signIn(page, jonas, `/link/event/${id}`);

  await getButton(page, 'Accept').click();

  await expect
    .poll(() => maya.getRow(eventKind, id))
    .toMatchObject({ responses: { [jonas.id]: 'accepted' } });
});

test('an invitation in the inbox is accepted from its mail', async ({ page, server, workspace }) => {
  const { maya } = workspace;
  const lines = [
    'UID:visit',
    'SUMMARY:Site visit',
    'DTSTART:21000316T080000Z',
    'DURATION:PT1H',
    `ORGANIZER:mailto:${GUEST.email}`,
  ];
  const headers = [
    `From: ${GUEST.email}`,
    `To: ${maya.email}`,
    'Subject: Visit',
    'Content-Type: text/calendar; method=REQUEST',
  ];
  await saveMailServers(workspace);
  await connectTestMailbox(maya);
  await createMailClient(server.platform.ports.mailbox, maya).appendMessages('INBOX', [
    [...headers, '', buildCalendarText('REQUEST', lines)].join('\r\n'),
  ]);
  const [message] = await waitForMail(maya, 'inbox');
  await signIn(page, maya, `/link/${mailMessageKind.name}/${message.id}`);

  await expect(getGroup(page, 'Invitation')).toContainText('17:00–18:00');
  await getButton(page, 'Accept').click();

  await expect.poll(() => listAgenda(maya)).toEqual(['03-16T08:00 Site visit']);
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('an all-day event and a due task stay on their date', async ({ page, workspace: { maya } }) => {
    await maya.createRow(taskCommands.create, { title: 'Send the quote', due: '2100-03-16' });
    const id = await createEvent(maya, {
      isAllDay: true,
      start: '2100-03-16T00:00:00Z',
      end: '2100-03-17T00:00:00Z',
    });

    await openWeek(page, maya, id);

    await expect(getBlock(page, 'All day, Tuesday')).toHaveText([REVIEW.title, 'Send the quote']);
    await expect(getBlock(page, 'All day, Monday')).toHaveCount(0);
  });
});
