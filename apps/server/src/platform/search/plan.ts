import { hasPrefix, listOperands, matchAll, type TokenQuery } from './index-tokens.ts';

/** An entry that the GIN index finds is read from a random page, which costs as much as scanning this many. */
const SCANS_PER_FETCH = 8;
/** As many postings of a prefix are collected in the time of one such read. */
const POSTINGS_PER_FETCH = 10;
const MAX_SCAN_COUNT = 100_000;
const MIN_COSTLY_POSTING_COUNT = 20_000;
const MIN_COSTLY_FETCH_COUNT = 500;

/** What fractions of a kind's newest entries match. */
export interface EntrySample {
  /** PostgreSQL's estimate for the kind's table. Like the GIN index, it covers all workspaces. */
  readonly rowCount: number;
  readonly matchFraction: number;
  /** For the first of `listOperands`. */
  readonly operandFractions: readonly number[];
  /** `null` for a viewer with too many keys to look up in the GIN index. */
  readonly readableFraction: number | null;
}

/** How to find the newest matches in one kind. Every plan gives the same result. */
export interface SearchPlan {
  /** How many of the newest entries are scanned before the GIN index is used. */
  readonly scanCount: number;
  /** The part of the query that the GIN index evaluates. The entries that it finds are checked for the rest. */
  readonly indexQuery: TokenQuery | undefined;
  readonly indexesAudience: boolean;
}

/** The index collects every posting of a prefix, however few entries the other conditions leave. */
function omitCostlyPrefixes(
  query: TokenQuery,
  { rowCount, operandFractions }: EntrySample,
  audienceFraction: number,
): TokenQuery | undefined {
  const minCostlyFraction = Math.max(
    POSTINGS_PER_FETCH * Math.min(audienceFraction, ...operandFractions),
    MIN_COSTLY_POSTING_COUNT / rowCount,
  );
  const operands = listOperands(query);
  const keptOperands = operands.filter(
    (operand, index) => !hasPrefix(operand) || (operandFractions[index] ?? 0) < minCostlyFraction,
  );

  if (keptOperands.length === operands.length) return query;
  return keptOperands.length > 0 ? matchAll(keptOperands) : undefined;
}

/**
 * The GIN index has no order, so it reads every match, while a scan from the newest entry stops at `limit`.
 * The scan may take as long as the index would, and is skipped where it is unlikely to find enough.
 */
export function planSearch(query: TokenQuery, sample: EntrySample, limit: number): SearchPlan {
  const { rowCount, matchFraction, operandFractions, readableFraction } = sample;
  const indexesAudience =
    readableFraction !== null && rowCount * Math.min(...operandFractions) >= MIN_COSTLY_FETCH_COUNT;
  const audienceFraction = indexesAudience ? readableFraction : 1;

  const fetchCount = rowCount * matchFraction * audienceFraction;
  const scanCount = Math.min(Math.ceil(SCANS_PER_FETCH * fetchCount), MAX_SCAN_COUNT);

  return {
    // Twice the limit, since some matches are not readable.
    scanCount: scanCount * matchFraction >= 2 * limit ? scanCount : 0,
    indexQuery: omitCostlyPrefixes(query, sample, audienceFraction),
    indexesAudience,
  };
}
