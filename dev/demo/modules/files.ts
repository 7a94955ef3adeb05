import { createFolder, shareFile, uploadFile } from '@atrium/domain/files/commands';
import { trashFile } from '@atrium/domain/files/trash-commands';

import type { DemoContext, DemoUser, TeamKey } from '../context.ts';
import {
  createCsvFile,
  createDepotLayout,
  createPdfFile,
  createProposal,
  type SampleFile,
} from '../sample-files.ts';
import { getTime } from '../times.ts';

export async function seedFiles({ users, clock, getId }: DemoContext): Promise<void> {
  const { maya, jonas, priya, noor } = users;

  async function addFolder(owner: DemoUser, name: string, ...teams: TeamKey[]): Promise<string> {
    clock.setTime(getTime(-20, '09:30'));
    const id = await owner.createRow(createFolder, { name });
    for (const team of teams) {
      await owner.api.sendCommand(shareFile, { id, granteeId: getId(team), level: 'edit' });
    }
    return id;
  }

  async function addFile(
    user: DemoUser,
    folderId: string | null,
    day: number,
    file: SampleFile,
  ): Promise<string> {
    clock.setTime(getTime(day, '14:10'));
    return user.createRow(uploadFile, { folderId, attachment: await user.storeFile(file) });
  }

  const surveys = await addFolder(maya, 'Site surveys', 'sales', 'operations');
  await addFile(jonas, surveys, -1, await createDepotLayout());
  await addFile(
    maya,
    surveys,
    -6,
    createCsvFile('Door count', 'Depot,Doors', 'East,14', 'North,9', 'Harbour,22'),
  );

  const contracts = await addFolder(maya, 'Contracts');
  await addFile(
    maya,
    contracts,
    -8,
    createPdfFile('Haldwick renewal', 'Three years of support for $72,000.'),
  );

  const proposalId = await addFile(maya, null, -16, createProposal(1));
  await addFile(maya, null, -9, createProposal(2));
  await addFile(maya, null, -1, createProposal(3));
  await maya.api.sendCommand(shareFile, { id: proposalId, granteeId: getId('sales'), level: 'view' });
  await addFile(
    maya,
    null,
    -4,
    createCsvFile('Expenses', 'Item,Amount', 'Train to Oakmere,38.50', 'Parking,12'),
  );

  const outdatedId = await addFile(maya, null, -3, createCsvFile('Old price list', 'Scanner,610'));
  await maya.api.sendCommand(trashFile, { id: outdatedId });

  const sales = await addFolder(priya, 'Sales', 'sales');
  await addFile(priya, sales, -1, createCsvFile('Targets', 'Owner,Target', 'Maya,160000', 'Tomás,90000'));
  await addFile(
    priya,
    sales,
    -12,
    createCsvFile('Price list', 'Product,Price', 'Scanner,640', 'Door sensor,185'),
  );

  const handbook = await addFolder(noor, 'Handbook', 'sales', 'support', 'operations');
  await addFile(
    noor,
    handbook,
    -14,
    createPdfFile('Travel policy', 'Take the train for trips under four hours.'),
  );
}
