/** `[2]` or `[2, 5]`, with the space before it. */
const CITATION = /( ?)\[(\d{1,3}(?:, ?\d{1,3})*)\]/g;

function parseNumbers(list = ''): number[] {
  return list.split(',').map(Number);
}

/** Keeps only the citations of sources from 1 to `sourceCount`. */
export function dropUnknownCitations(answer: string, sourceCount: number): string {
  return answer.replace(CITATION, (_citation, space: string, list: string) => {
    const numbers = parseNumbers(list).filter((number) => number >= 1 && number <= sourceCount);
    return numbers.length > 0 ? `${space}[${numbers.join(', ')}]` : '';
  });
}

export function removeCitations(answer: string): string {
  return dropUnknownCitations(answer, 0);
}

/** In ascending order, each once. */
export function listCitedNumbers(answer: string): number[] {
  const numbers = Array.from(answer.matchAll(CITATION)).flatMap((match) => parseNumbers(match[2]));
  return [...new Set(numbers)].sort((left, right) => left - right);
}
