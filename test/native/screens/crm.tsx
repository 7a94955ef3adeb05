import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketCommentKind } from '@atrium/domain/crm/ticket-rows';
import { createId } from '@atrium/domain/engine/ids';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createWorkspace, expectRows, findInList, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

async function openPipelineWithCard() {
  const { maya } = await createWorkspace();
  await maya.api.sendCommand(opportunityCommands.create, {
    id: createId(),
    title: 'Depot rollout',
    amount: 48_000,
  });
  await signIn(maya, '/crm');
  await findInList(() => screen.getByText('Depot rollout'));
  return maya;
}

testRoute('/crm', 'moves a card to the next column by a pan gesture', async () => {
  const maya = await openPipelineWithCard();
  const [start, end] = [
    { x: 100, y: 70 },
    { x: 360, y: 70 },
  ];

  fireGestureHandler(getByGestureTestId('board-drag'), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);

  await expectRows(maya, opportunityKind, [{ stage: 'Qualified' }]);
});

testRoute('/crm/[opportunityId]', 'changes the stage', async () => {
  await openPipelineWithCard();

  await pressControl(/Depot rollout/, 'link');
  await pressControl('Change stage');
  await pressControl('Proposal', 'menuitem');

  expect(await screen.findByText('67%')).toBeOnTheScreen();
});

testRoute('/crm/tickets', 'creates a ticket', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/crm/tickets');
  await screen.findByText('No tickets yet');

  fireEvent.press(screen.getAllByLabelText('New ticket')[0]);
  await typeText('Subject', 'Scanner is offline');
  await pressControl('Create ticket');

  expect(await screen.findByText('Ticket #1')).toBeOnTheScreen();
});

testRoute('/crm/tickets/[ticketId]', 'adds a comment', async () => {
  const { maya } = await createWorkspace();
  const id = await maya.createRow(ticketCommands.create, { subject: 'Scanner is offline' });
  await signIn(maya, `/crm/tickets/${id}`);

  await typeText('Comment', 'Restarted it');
  await pressControl('Send');

  await expectRows(maya, ticketCommentKind, [{ body: 'Restarted it' }]);
});
