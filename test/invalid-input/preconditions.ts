import { startTwoStepSetup } from '@atrium/domain/auth/account-requests';
import { setTwoStepRequired } from '@atrium/domain/auth/admin-requests';
import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { contactKind } from '@atrium/domain/contacts/rows';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { pipelineKind } from '@atrium/domain/crm/rows';
import { createId } from '@atrium/domain/engine/ids';
import { trashFile } from '@atrium/domain/files/trash-commands';
import { saveDraft, sendMail } from '@atrium/domain/mail/draft-commands';
import { createMailFolder } from '@atrium/domain/mail/requests';
import { mailFolderKind } from '@atrium/domain/mail/rows';
import { mailerConnection } from '@atrium/domain/mailer/connection';
import { roleCommands } from '@atrium/domain/organisation/role-commands';
import { ORGANISATION } from '@atrium/domain/organisation/rows';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { hashPassword, storePasswordHash } from '@atrium/server/platform/auth/passwords';

import { createEvent, REVIEW } from '../support/calendar.ts';
import { createGroup } from '../support/chat.ts';
import { addFolder } from '../support/files.ts';
import { importFile, joinLines } from '../support/imports.ts';
import { connectTestMailbox } from '../support/mail.ts';
import { PASSWORD } from '../support/settings.ts';
import { generateNextCode } from '../support/sign-in.ts';
import { waitUntil } from '../support/wait.ts';

async function restorePassword({ workspace: { maya, runTransaction } }) {
  const hash = await hashPassword(PASSWORD);
  await runTransaction(ORGANISATION, (transaction) => storePasswordHash(transaction, maya.id, hash));
  return { password: PASSWORD };
}

async function createTrashedFolder({ workspace: { maya } }) {
  const id = await addFolder(maya, createId());
  await maya.sendCommand(trashFile, { id });
  return { id };
}

async function createCustomMailFolder({ workspace: { maya } }) {
  const name = createId();
  await connectTestMailbox(maya);
  await maya.sendRequest(createMailFolder, { name });
  const { id } = await waitUntil(async () => (await maya.listRows(mailFolderKind, { name }))[0]);
  return { id };
}

async function createDuplicates({ maya }, { create }) {
  const createParty = () => maya.createRow(create, { name: 'Duplicate' });
  return { id: await createParty(), duplicateIds: [await createParty()] };
}

async function createSeries({ workspace }) {
  return { id: await createEvent(workspace.maya, { rule: 'FREQ=WEEKLY' }), occurrenceStart: REVIEW.start };
}

const nameMailer = () => ({ name: mailerConnection.name });

function generateMailerSettings({ generator }) {
  return { ...nameMailer(), settings: generator.generateInput(mailerConnection.settings) };
}

/**
 * For the operations that refuse nearly every generated input. Each function takes
 * `{ server, workspace, generator, input }`, prepares Maya's state, and returns any fields to replace in `input`.
 */
export const PRECONDITIONS = {
  'company.merge': ({ workspace }) => createDuplicates(workspace, companyCommands),
  'connection.delete': nameMailer,
  'connection.get': nameMailer,
  'connection.save': generateMailerSettings,
  'connection.test': generateMailerSettings,
  'contact.merge': ({ workspace }) => createDuplicates(workspace, contactCommands),
  'contactLog.create': ({ workspace }) => ({
    partyId: workspace.subjects.find(({ kind }) => kind === contactKind).id,
  }),
  'event.deleteOccurrence': createSeries,
  'event.updateOccurrence': createSeries,
  'file.delete': createTrashedFolder,
  'file.move': async ({ workspace }) => ({ id: await addFolder(workspace.maya, createId()) }),
  'file.restore': createTrashedFolder,
  'file.share': ({ workspace }) => ({ granteeId: workspace.priya.id }),
  async 'import.getProgress'({ workspace }) {
    const id = createId();
    await importFile(workspace.maya, contactKind, joinLines('Name', 'Dana Reyes'), { id });
    return { id };
  },
  'mailFolder.create': ({ workspace }) => connectTestMailbox(workspace.maya),
  'mailFolder.delete': createCustomMailFolder,
  'mailFolder.rename': createCustomMailFolder,
  'mailMessage.cancelSend': async ({ workspace }) => ({
    id: await workspace.maya.createRow(sendMail, { to: ['dana@north.example'], undoSeconds: 60 }),
  }),
  'mailMessage.delete': async ({ workspace }) => ({ ids: [await workspace.maya.createRow(saveDraft)] }),
  'message.send': async ({ workspace: { maya, jonas } }) => ({
    conversationId: await createGroup(maya, [jonas]),
  }),
  'opportunity.delete': async ({ workspace }) => ({
    id: await workspace.maya.createRow(opportunityCommands.create, { title: 'Renewal' }),
  }),
  'password.change': restorePassword,
  async 'pipeline.setStages'({ workspace, input }) {
    const [{ stageOrder }] = await workspace.maya.listRows(pipelineKind);
    return { renames: [], moves: stageOrder.map((from) => ({ from, to: input.stageOrder[0] })) };
  },
  'role.delete': async ({ workspace }) => ({
    id: await workspace.maya.createRow(roleCommands.create, { name: createId() }),
  }),
  'team.removeMember': async ({ workspace }) => ({
    id: await workspace.maya.createRow(teamCommands.create, { name: createId() }),
  }),
  'timeline.list': ({ workspace }) => ({ kind: 'user', id: workspace.maya.id }),
  async 'twoStep.disable'(context) {
    await context.workspace.maya.sendRequest(setTwoStepRequired, { isRequired: false });
    return restorePassword(context);
  },
  async 'twoStep.enable'(context) {
    const { key } = await context.workspace.maya.sendRequest(
      startTwoStepSetup,
      await restorePassword(context),
    );
    return { twoStepCode: generateNextCode(context.server, key) };
  },
  'twoStep.startSetup': restorePassword,
};
