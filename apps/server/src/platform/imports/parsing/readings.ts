import type { CellExample } from '@atrium/domain/imports/protocol';

/** What a text means in each notation, or `undefined` where it is invalid in that notation. */
export type Readings<TNotation extends string> = Readonly<Record<TNotation, string | undefined>>;

interface ColumnNotation<TNotation> {
  readonly notation?: TNotation;
  readonly ambiguity?: CellExample;
}

function listValidNotations<TNotation extends string>(readings: Readings<TNotation>): TNotation[] {
  return (Object.keys(readings) as TNotation[]).filter((notation) => readings[notation] !== undefined);
}

function listDistinctValues(readings: Readings<string>): string[] {
  return [...new Set(Object.values(readings))].filter((value) => value !== undefined);
}

export function isAmbiguous(readings: Readings<string>): boolean {
  return listDistinctValues(readings).length > 1;
}

/** `notation` matters only for a text with several readings. */
export function chooseReading<TNotation extends string>(
  readings: Readings<TNotation>,
  notation: TNotation | undefined,
): string | undefined {
  return isAmbiguous(readings) ? notation && readings[notation] : listDistinctValues(readings)[0];
}

/** A column has a notation when all of its values that fit only one notation fit the same one. */
export function inferNotation<TNotation extends string>(
  cells: readonly CellExample[],
  listReadings: (text: string) => Readings<TNotation>,
): ColumnNotation<TNotation> {
  const provenNotations = new Set<TNotation>();
  let ambiguity: CellExample | undefined;

  for (const cell of cells) {
    const readings = listReadings(cell.value);
    const [notation, otherNotation] = listValidNotations(readings);

    if (notation && !otherNotation) provenNotations.add(notation);
    else if (notation && isAmbiguous(readings)) ambiguity ??= cell;
  }
  return provenNotations.size === 1 ? { notation: [...provenNotations][0] } : { ambiguity };
}
