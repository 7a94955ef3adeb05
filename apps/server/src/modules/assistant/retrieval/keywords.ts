import { tokenizeText } from '@atrium/domain/search/tokens';
import { uniq } from 'es-toolkit';
import { stemmer } from 'stemmer';

const MIN_PREFIX_LENGTH = 3;

const STOP_WORDS = new Set(
  `a about after again all also am an and any anyone anything are as at be been before being but by can could d did
  do does done draft find for from get give go going got had happen happened happening has have he her here him his
  how i if in into is it its just know last latest list ll m many me much my need new next no not now of on or our
  out over please re recent recently reply s said say says she should show so some someone something still summarise
  summarize summary t tell than that the their them then there these they this those thread to told up us ve was we
  were what when where which who whom whose why will with would write wrote yet you your`.split(/\s+/),
);

const AGENDA_MODULES = ['calendar', 'meetings', 'tasks'];

/** Words that ask for a sort of item, by stem. Each value names kinds or modules. */
const CATEGORIES_BY_STEM = new Map(
  Object.entries({
    agenda: AGENDA_MODULES,
    appointment: ['calendar'],
    calendar: ['calendar', 'meetings'],
    call: ['calls', 'contactLog', 'opportunityContactLog'],
    chat: ['chat'],
    colleague: ['user'],
    company: ['company'],
    contact: ['contact'],
    conversation: ['chat'],
    customer: ['contacts'],
    deal: ['opportunity'],
    document: ['files', 'notes'],
    due: ['tasks'],
    email: ['mail'],
    event: ['calendar'],
    file: ['files'],
    mail: ['mail'],
    meeting: ['calendar', 'meetings'],
    message: ['chat'],
    note: ['notes'],
    opportunity: ['opportunity'],
    phone: ['contacts', 'user'],
    schedule: AGENDA_MODULES,
    task: ['tasks'],
    ticket: ['ticket', 'ticketComment'],
    voicemail: ['calls'],
  }).map(([word, categories]) => [stemmer(word), categories]),
);

export interface Keywords {
  /** Prefixes of the words to look for. */
  readonly terms: readonly string[];
  /** The names of the kinds and modules that the question asks for. */
  readonly categories: readonly string[];
}

/** The index holds whole words, so a stem is cut to the part that it shares with its word. */
function toPrefix(word: string): string {
  let prefix = stemmer(word);
  while (!word.startsWith(prefix)) prefix = prefix.slice(0, -1);
  return prefix.length < MIN_PREFIX_LENGTH ? word : prefix;
}

/** A question with a period and no other keyword, such as "what is on today?", asks for the agenda. */
export function extractKeywords(text: string, hasPeriod: boolean): Keywords {
  const words = tokenizeText(text.replaceAll(/\be-mail/gi, 'mail')).filter((word) => !STOP_WORDS.has(word));
  if (words.length === 0) return { terms: [], categories: hasPeriod ? AGENDA_MODULES : [] };

  return {
    terms: uniq(words.filter((word) => !CATEGORIES_BY_STEM.has(stemmer(word))).map(toPrefix)),
    categories: words.flatMap((word) => CATEGORIES_BY_STEM.get(stemmer(word)) ?? []),
  };
}
