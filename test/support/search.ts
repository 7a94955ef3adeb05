import { searchWorkspace } from '@atrium/domain/search/requests';

/** Each text, with a query that must find it on the server and on a device. */
export const SEARCH_EXAMPLES = [
  ['Réunion à Zürich', 'reunion zur'],
  ['Straße Łódź', 'strasse lodz'],
  ["l'équipe", 'equipe'],
  ['明日は東京都庁で会議室を予約', '東京 会議'],
  ['내일 주간회의를 합니다', '회의'],
  ['พรุ่งนี้มีประชุม', 'ประชุม'],
  ['jane.doe@acme.example', 'doe acme'],
  ['Q3_report-final.pdf', 'report'],
  ['+33 6 12 34 56 78', '0612345678'],
  ['+33 6 12 34 56 78', '5678'],
];

export async function searchHits(person, q, filters = {}) {
  const { groups } = await person.sendRequest(searchWorkspace, { q, ...filters });
  return groups.flatMap((group) => group.items);
}

export async function searchIds(person, q, filters) {
  return (await searchHits(person, q, filters)).map((hit) => hit.id);
}
