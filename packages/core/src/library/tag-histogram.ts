/** A link is encoded as `tagId << KIND_BIT_COUNT | kindIndex`. */
export const KIND_BIT_COUNT = 4;
const KIND_MASK = (1 << KIND_BIT_COUNT) - 1;

type TagCount = [tagId: number, linkCount: number];

/** Counts the links of each tag, and returns each kind's first `limit` tags with all their ties. */
export function listMostLinkedTags(encodedLinks: readonly number[], limit: number): TagCount[] {
  const linkCounts = new Map<number, number>();
  encodedLinks.forEach((link) => linkCounts.set(link, (linkCounts.get(link) ?? 0) + 1));

  const countsByKind: number[][] = [];
  linkCounts.forEach((count, link) => (countsByKind[link & KIND_MASK] ??= []).push(count));
  const thresholds = countsByKind.map(
    (counts) => new Uint32Array(counts).sort()[counts.length - limit],
  );

  const tagCounts: TagCount[] = [];
  linkCounts.forEach((count, link) => {
    const threshold = thresholds[link & KIND_MASK] ?? 0;
    if (count >= threshold) tagCounts.push([link >>> KIND_BIT_COUNT, count]);
  });
  return tagCounts;
}
