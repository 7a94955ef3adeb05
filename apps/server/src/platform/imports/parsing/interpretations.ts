import type { CellExample } from '@atrium/domain/imports/protocol';

/** What a text means in each notation, or `undefined` where it is invalid in that notation. */
export type Interpretations<TNotation extends string> = Readonly<Record<TNotation, string | undefined>>;

interface ColumnNotation<TNotation> {
  readonly notation?: TNotation;
  readonly ambiguity?: CellExample;
}

function listValidNotations<TNotation extends string>(
  interpretations: Interpretations<TNotation>,
): TNotation[] {
  return (Object.keys(interpretations) as TNotation[]).filter(
    (notation) => interpretations[notation] !== undefined,
  );
}

function listDistinctValues(interpretations: Interpretations<string>): string[] {
  return [...new Set(Object.values(interpretations))].filter((value) => value !== undefined);
}

export function isAmbiguous(interpretations: Interpretations<string>): boolean {
  return listDistinctValues(interpretations).length > 1;
}

/** `notation` matters only for a text with several interpretations. */
export function chooseInterpretation<TNotation extends string>(
  interpretations: Interpretations<TNotation>,
  notation: TNotation | undefined,
): string | undefined {
  return isAmbiguous(interpretations)
    ? notation && interpretations[notation]
    : listDistinctValues(interpretations)[0];
}

/** A column has a notation when all of its values that fit only one notation fit the same one. */
export function inferNotation<TNotation extends string>(
  cells: readonly CellExample[],
  listInterpretations: (text: string) => Interpretations<TNotation>,
): ColumnNotation<TNotation> {
  const provenNotations = new Set<TNotation>();
  let ambiguity: CellExample | undefined;

  for (const cell of cells) {
    const interpretations = listInterpretations(cell.value);
    const [notation, otherNotation] = listValidNotations(interpretations);

    if (notation && !otherNotation) provenNotations.add(notation);
    else if (notation && isAmbiguous(interpretations)) ambiguity ??= cell;
  }
  return provenNotations.size === 1 ? { notation: [...provenNotations][0] } : { ambiguity };
}
