import { companyCommands } from '@atrium/domain/contacts/commands';
import { companyKind } from '@atrium/domain/contacts/rows';
import { amountField } from '@atrium/domain/crm/amount';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { assertOwnerRights } from '@atrium/domain/crm/ownership';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { getOutcome, getStageOrder, resolveStage } from '@atrium/domain/crm/stages';
import { ProblemError } from '@atrium/domain/engine/problem';
import { userKind } from '@atrium/domain/organisation/rows';
import { memoize } from 'es-toolkit';

import { planCommand } from '#platform/imports/importer';
import { findCurrency } from '#platform/imports/parsing/numbers';
import { foldName } from '#platform/imports/parsing/text';
import { COMPANY_ALIASES } from '#platform/imports/tables/common-fields';
import type { RowCells } from '#platform/imports/tables/definition';
import { defineTableImporter } from '#platform/imports/tables/table-importer';

const listCurrencyNames = memoize((currency: string) =>
  (['code', 'symbol', 'narrowSymbol'] as const).map((currencyDisplay) => {
    const parts = new Intl.NumberFormat('en-GB', {
      style: 'currency',
      currency,
      currencyDisplay,
    }).formatToParts(0);
    return parts.find((part) => part.type === 'currency')?.value;
  }),
);

function readAmount(cells: RowCells, currency: string): string | undefined {
  const amount = cells.getDecimal('amount');
  const cellCurrency = findCurrency(cells.getText('amount') ?? '') ?? cells.getText('currency');
  if (amount && cellCurrency && !listCurrencyNames(currency).includes(cellCurrency)) {
    throw cells.createError(
      'amount',
      `The amount is in ${cellCurrency}, but this workspace uses ${currency}.`,
    );
  }
  return cells.validate('amount', amountField, amount);
}

export const opportunityImporter = defineTableImporter({
  kind: opportunityKind,
  customFieldEntity: 'opportunity',
  fields: [
    {
      key: 'title',
      label: 'Title',
      aliases: ['Opportunity name', 'Opportunity', 'Deal name', 'Deal title', 'Deal', 'Name', 'Titel'],
      isIdentifying: true,
    },
    {
      key: 'companyId',
      label: 'Company',
      aliases: [...COMPANY_ALIASES, 'Account', 'Customer'],
      reference: { kind: companyKind, createCommand: companyCommands.create },
    },
    {
      key: 'ownerId',
      label: 'Owner',
      aliases: ['Opportunity owner', 'Deal owner', 'Owner e-mail'],
      reference: { kind: userKind },
    },
    { key: 'stage', label: 'Stage', aliases: ['Deal stage', 'Stage name', 'Phase'] },
    { key: 'amount', label: 'Amount', aliases: ['Value', 'Deal value', 'Betrag'], type: 'number' },
    { key: 'currency', label: 'Currency', aliases: ['Currency code', 'Amount currency'] },
    { key: 'closeDate', label: 'Close date', aliases: ['Expected close date', 'Closing date'], type: 'date' },
    { key: 'isPrivate', label: 'Private', aliases: ['Is private'] },
    { key: 'description', label: 'Description', aliases: ['Notes'], isMultiline: true },
  ],

  readValues(cells, { workspace }) {
    const title = cells.getText('title');
    if (!title) throw new ProblemError('invalid_input', 'The row has no title.');

    return {
      title,
      companyId: cells.getReference('companyId'),
      ownerId: cells.getReference('ownerId'),
      stage: cells.getText('stage'),
      amount: readAmount(cells, workspace.currency),
      closeDate: cells.getDate('closeDate'),
      isPrivate: cells.getBoolean('isPrivate'),
      description: cells.getText('description'),
    };
  },

  listMatchKeys({ title, companyId, closeDate, amount = '0' }, directory) {
    const titleKey = [title, directory.getName(companyKind, companyId)].map(foldName).join('\n');
    const dateKey = `${titleKey}\n${closeDate ?? ''}`;
    return { exact: [`${dateKey}\n${amount}`], likely: [dateKey, titleKey] };
  },

  // Next year's renewal has the title of the one that was won.
  isDifferent: (opportunity, { closeDate }) =>
    getOutcome(opportunity) !== 'open' && closeDate !== undefined && closeDate !== opportunity.closeDate,

  mergeValues: ({ stageOrder }, { stage }) => ({ stage: stage && resolveStage(stageOrder, stage) }),

  planCreate(input, { viewer }, rows) {
    // The caller could not read such a row, so a second import would create it again.
    if (input.isPrivate && input.ownerId) {
      assertOwnerRights(
        viewer,
        input.ownerId,
        'Only its owner or a CRM admin can import a private opportunity.',
      );
    }
    const stage = input.stage && resolveStage(getStageOrder(rows), input.stage);
    return [planCommand(opportunityCommands.create, { ...input, stage })];
  },

  planUpdate: (changes) => [planCommand(opportunityCommands.update, changes)],
});
