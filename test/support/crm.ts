import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';

export function createOpportunity(person, fields = {}) {
  return person.createRow(opportunityCommands.create, { title: 'Depot rollout', ...fields });
}

/** Creates one card per title, in that order, and returns their ids. */
export async function createCards(person, titles) {
  const ids = [];
  for (const title of titles) ids.push(await createOpportunity(person, { title }));
  return ids;
}

export async function listTitlesByRank(person, stage = 'Lead') {
  const opportunities = await person.listRows(opportunityKind, { stage, sort: 'sortRank' });
  return opportunities.map(({ title }) => title);
}
