import { foldText } from './foldText';

/** UTF-16 indexes, as `String.prototype.slice` takes them. */
export interface TextRange {
  start: number;
  end: number;
}

/** A character and its marks, joiners, half-width voicing marks, and Hangul vowels and finals. */
const CLUSTER =
  /\S[\p{M}\u200c\u200d\uff9e\uff9f\u1160-\u11ff\u3133\u3135\u3136\u313a-\u313f\u314f-\u3163]*/gu;

/** Returns the ranges of `text` that match `query`, in order. None splits a cluster. */
export function findMatches(text: string, query: string, maxCount = Infinity): TextRange[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [];
  const foldedText = foldText(text);
  const foldedClusters = new Map<string, string>();
  const matches: TextRange[] = [];

  // Folding changes lengths, so the loop steps through `text` and `foldedText` together.
  let foldedIndex = 0;
  let foldedMatchStart = foldedText.indexOf(foldedQuery);
  let start: number | null = null;
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    if (foldedMatchStart === -1 || matches.length === maxCount) break;
    const foldedCluster = foldedClusters.get(cluster) ?? foldText(cluster);
    foldedClusters.set(cluster, foldedCluster);
    if (foldedText[foldedIndex] === ' ') foldedIndex += 1;
    foldedIndex += foldedCluster.length;

    if (foldedIndex <= foldedMatchStart) continue;
    start ??= index;
    if (foldedIndex < foldedMatchStart + foldedQuery.length) continue;
    matches.push({ start, end: index + cluster.length });
    start = null;
    foldedMatchStart = foldedText.indexOf(foldedQuery, foldedIndex);
  }
  return matches;
}
