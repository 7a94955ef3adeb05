/** `INPUT_SEED` chooses other inputs, and `INPUT_ROUNDS` more of them. */
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { eventKind } from '@atrium/domain/calendar/rows';
import { pbxConnection } from '@atrium/domain/calls/connection';
import { saveConnection } from '@atrium/domain/connections/requests';
import { listIdsAtPath } from '@atrium/domain/engine/references';
import { updateUser } from '@atrium/domain/organisation/commands';
import { ORGANISATION } from '@atrium/domain/organisation/rows';
import { startSession } from '@atrium/server/platform/auth/sessions';
import { getTable } from '@atrium/server/platform/rows/table';
import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';

import { configureMediaServer } from '../../dev/media-server/media-server.ts';
import { uploadImage } from '../support/attachments.ts';
import { createEvent } from '../support/calendar.ts';
import { createScriptedPbx, SCRIPTED_PBX_SETTINGS } from '../support/calls.ts';
import { waitForJobs } from '../support/jobs.ts';
import { connectTestMailbox, saveMailServers } from '../support/mail.ts';
import { createMeeting, createRecordingMediaServer } from '../support/meetings.ts';
import { populateWorkspace } from '../support/populate.ts';
import { startTestServer } from '../support/server.ts';
import { connectMailer } from '../support/sign-in.ts';
import { waitUntil } from '../support/wait.ts';
import { createGenerator } from './generator.ts';
import { PRECONDITIONS } from './preconditions.ts';
import { listRoomTargets, listRouteTargets, listSocketTargets } from './targets.ts';
import { FAULTS } from './values.ts';

const SEED = process.env.INPUT_SEED ?? '1';
const ROUND_COUNT = Number(process.env.INPUT_ROUNDS ?? 1);
const MAX_ATTEMPT_COUNT = 200;

const pbx = createScriptedPbx();
const routes = [];
const loggedErrors = [];
const collectRoutes = ({ fastify }) => fastify.addHook('onRoute', (route) => routes.push(route));

subscribe('fastify.initialization', collectRoutes);
const server = await startTestServer({
  environment: { LOG_LEVEL: 'error' },
  ports: {
    pbx,
    mediaServer: createRecordingMediaServer(),
    logDestination: { write: (line) => loggedErrors.push(line) },
  },
});
unsubscribe('fastify.initialization', collectRoutes);

async function createPopulatedWorkspace() {
  const newWorkspace = await server.createWorkspace();
  const subjects = await populateWorkspace(server, newWorkspace);
  return { ...newWorkspace, subjects, attachment: await uploadImage(newWorkspace.maya) };
}

const [workspace, foreignWorkspace] = [await createPopulatedWorkspace(), await createPopulatedWorkspace()];
const { administrator, maya, priya } = workspace;
await administrator.sendCommand(updateUser, { id: maya.id, roleIds: administrator.roleIds });
await connectMailer(workspace);
workspace.subjects.push({ kind: eventKind, id: await createEvent(maya, { rule: 'FREQ=WEEKLY' }) });

// Joining a room changes its meeting's row, so it stays outside the workspaces that are compared.
const roomWorkspace = await server.createWorkspace();
await configureMediaServer(server.platform, roomWorkspace.id);

const listTargets = (person) => [
  ...listRouteTargets(server, person, routes),
  ...listSocketTargets(server, person),
];
const targets = [
  ...listRoomTargets(server, roomWorkspace.maya, await createMeeting(server, roomWorkspace)),
  ...listTargets(maya),
];

/** Some accepted inputs end the caller's session. */
async function renewSession() {
  const { refreshToken } = await startSession(server.platform, workspace.id, maya.id);
  await maya.tokenStore.writeToken(refreshToken);
  maya.api.discardAccessToken();
  // A later refresh would throw if an input had ended this session too.
  await maya.api.getAccessToken();
}

async function sendInput(target, input) {
  const status = await target.send(input).catch((cause) => {
    throw new Error(describeOutcome({ target, input, status: 'No answer from' }), { cause });
  });
  if (status === 401) await renewSession();
  return { target, input, status };
}

/** Sends what `createInput` generates to each target, and returns the outcomes. */
async function sendInputs(selectedTargets, label, generatorOptions, createInput) {
  const outcomes = [];

  for (const target of selectedTargets) {
    const generator = createGenerator(`${SEED} ${label} ${target.name}`, generatorOptions);
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      outcomes.push(await sendInput(target, createInput(generator, target.schema, target.operation)));
    }
  }
  await waitForJobs(server);
  return outcomes;
}

const isAccepted = ({ status }) => status === 200;
const isRefused = ({ status }) => status >= 400 && status < 500;

function generateInputWithId(generator, schema, { name, references }) {
  for (let count = 0; count < 1000; count += 1) {
    const input = generator.generateInput(schema);
    if (references.some(({ path }) => listIdsAtPath(input, path).length > 0)) return input;
  }
  throw new Error(`No generated input of ${name} has an id`);
}

function describeOutcome({ target, input, status }) {
  return `${status} ${target.name} ${JSON.stringify(input)?.slice(0, 500)}`;
}

function readAllRows() {
  const { database, registry } = server.platform;
  const readTable = (connection, kind) =>
    connection.query(sql`select * from ${sql.table(getTable(kind).name)} order by id`);

  return Promise.all(
    [workspace, foreignWorkspace].map(({ id }) =>
      database.readSnapshot(id, (connection) =>
        Promise.all(registry.kinds.map((kind) => readTable(connection, kind))),
      ),
    ),
  );
}

afterEach(() => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError) throw new Error(`The server logged an error: ${firstError}`);
});

test('the targets include the routes that OpenAPI does not list', () => {
  expect(targets.map((target) => target.name)).toContain('POST /api/v1/meeting-rooms/lookup body');
});

test.each(Object.entries(FAULTS))('%s is refused everywhere, and changes nothing', async (label, fault) => {
  const rowsBefore = await readAllRows();

  const outcomes = await sendInputs(targets, label, workspace, ({ generateInput, injectFault }, schema) =>
    injectFault(generateInput(schema), fault),
  );

  const isExpected = (outcome) => (outcome.target.isLenient ? outcome.status < 500 : isRefused(outcome));
  expect(outcomes.filter((outcome) => !isExpected(outcome)).map(describeOutcome)).toEqual([]);
  expect(await readAllRows()).toEqual(rowsBefore);
});

test('a field name that cannot be stored is refused by every operation', async () => {
  const operationTargets = targets.filter((target) => target.operation);

  const outcomes = await sendInputs(operationTargets, 'name', workspace, () => ({ 'a\u0000\uD800': 1 }));

  expect(outcomes.filter((outcome) => !isRefused(outcome)).map(describeOutcome)).toEqual([]);
});

test.each([
  ['another workspace', maya, foreignWorkspace.subjects],
  ['a colleague', priya, workspace.subjects.filter(({ audience }) => audience !== 'workspace')],
])('the ids of %s are refused everywhere, and change nothing', async (label, sender, subjects) => {
  const rowsBefore = await readAllRows();
  const referringTargets = listTargets(sender).filter(({ operation }) => operation?.references.length > 0);

  const outcomes = await sendInputs(referringTargets, label, { ...workspace, subjects }, generateInputWithId);

  expect(outcomes.filter((outcome) => !isRefused(outcome)).map(describeOutcome)).toEqual([]);
  expect(await readAllRows()).toEqual(rowsBefore);
});

async function generateExtremeInput(generator, { schema, operation }) {
  const input = generator.generateInput(schema);
  const meetPrecondition = PRECONDITIONS[operation?.name];
  if (!meetPrecondition) return input;

  await renewSession();
  return { ...input, ...(await meetPrecondition({ server, workspace, generator, input })) };
}

/** An operation gets further inputs until it accepts one, so that its handler is known to have run. */
async function sendExtremeInputs(selectedTargets) {
  // The operations that take rows or rights away go last, so that the others still find them.
  const isDestructive = ({ name }) => /\.(delete|trash|leave|merge|remove|disable)|role\./.test(name);
  const options = { ...workspace, optionalFieldProbability: 0.35 };
  const unreachedOperations = new Set(selectedTargets.flatMap(({ operation }) => operation?.name ?? []));
  const outcomes = [];

  for (const target of sortBy(selectedTargets, [isDestructive])) {
    const generator = createGenerator(`${SEED} extreme ${target.name}`, options);
    const isUnreached = () => unreachedOperations.has(target.operation?.name);

    for (let round = 0; round < ROUND_COUNT || (isUnreached() && round < MAX_ATTEMPT_COUNT); round += 1) {
      const outcome = await sendInput(target, await generateExtremeInput(generator, target));
      if (isAccepted(outcome)) unreachedOperations.delete(target.operation?.name);
      outcomes.push(outcome);
    }
    // Jobs change rows too, and the next target must find the same ones in every run.
    await waitForJobs(server);
  }
  return { outcomes, unreachedOperations };
}

// These change rows, so they follow the tests above.
describe('with every service connected', () => {
  beforeAll(async () => {
    await renewSession();
    await administrator.sendRequest(saveConnection, {
      name: pbxConnection.name,
      settings: SCRIPTED_PBX_SETTINGS,
    });
    await waitUntil(() => pbx.stateByWorkspace.has(workspace.id));
    await saveMailServers(workspace);
    await connectTestMailbox(maya);
  });

  test.each([
    ['the modules', targets.filter(({ operation }) => operation?.module !== ORGANISATION)],
    ['the organisation', targets.filter(({ operation }) => operation?.module === ORGANISATION)],
  ])(
    'extreme values that the schemas accept cause no internal error in %s',
    async (_part, selectedTargets) => {
      const { outcomes, unreachedOperations } = await sendExtremeInputs(selectedTargets);

      expect(outcomes.filter(({ status }) => status === 500).map(describeOutcome)).toEqual([]);
      expect([...unreachedOperations], 'Operations that need an entry in PRECONDITIONS').toEqual([]);
    },
  );
});
