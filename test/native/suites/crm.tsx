import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { createId } from '@atrium/domain/engine/ids';
import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createWorkspace, findInList, pressControl, signIn, typeText } from './support/app.tsx';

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

test('a pan gesture moves a card to the next column', async () => {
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

  await waitFor(async () =>
    expect(await maya.api.fetchAllRows(opportunityKind)).toMatchObject([{ stage: 'Qualified' }]),
  );
});

test('changing the stage on the record updates the progress', async () => {
  await openPipelineWithCard();

  await pressControl(/Depot rollout/, 'link');
  await pressControl('Change stage');
  await pressControl('Proposal', 'menuitem');

  expect(await screen.findByText('67%')).toBeOnTheScreen();
});

test('a new ticket gets its number', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/crm/tickets/new');

  await typeText('Subject', 'Scanner is offline');
  await pressControl('Create ticket');

  expect(await screen.findByText('Ticket #1')).toBeOnTheScreen();
});
