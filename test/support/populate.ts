import { readdir } from 'node:fs/promises';

import { uploadImage } from './attachments.ts';
import { waitForJobs } from './jobs.ts';

const CASES_DIRECTORY = new URL('../access/cases/', import.meta.url);

export async function loadAccessCases() {
  const names = (await readdir(CASES_DIRECTORY)).sort();
  const modules = await Promise.all(names.map((name) => import(new URL(name, CASES_DIRECTORY).href)));
  return modules.flatMap((module) => module.cases);
}

/** Gives Maya a row of every kind, through the cases of the access suite. Returns `{ kind, audience, id }` for each. */
export async function populateWorkspace(server, workspace) {
  const subjects = [];

  for (const [index, { kind, audience, create }] of (await loadAccessCases()).entries()) {
    const secret = `sample${index}`;
    const attachment = 'getAttachments' in kind ? await uploadImage(workspace.maya) : undefined;
    const scenario = {
      server,
      workspace,
      owner: workspace.maya,
      reader: workspace.jonas,
      secret,
      attachment,
    };
    subjects.push({ kind, audience, id: (await create(scenario)).id });
  }
  await waitForJobs(server);
  return subjects;
}
