/** A link is encoded as `tagId << KIND_BIT_COUNT | kindIndex`. */
export const KIND_BIT_COUNT = 4;
const KIND_MASK = (1 << KIND_BIT_COUNT) - 1;

type TagCount = [tagId: number, linkCount: number];

/** Counts the links of each tag, and returns each kind's first `limit` tags with all their ties. */
export function listMostLinkedTags(
  encodedLinks: readonly number[],
  highestTagId: number,
  limit: number,
): TagCount[] {
  const linkCounts = new Uint32Array(highestTagId + 1);
  const tagIdsByKind: number[][] = [];
  encodedLinks.forEach((link) => {
    const tagId = link >>> KIND_BIT_COUNT;
    const linkCount = linkCounts[tagId] ?? 0;
    if (linkCount === 0) (tagIdsByKind[link & KIND_MASK] ??= []).push(tagId);
    linkCounts[tagId] = linkCount + 1;
  });

  return tagIdsByKind.flatMap((tagIds) => {
    const counts = tagIds.map((tagId) => linkCounts[tagId] ?? 0);
    const threshold = new Uint32Array(counts).sort()[counts.length - limit] ?? 0;
    return tagIds
      .filter((tagId) => (linkCounts[tagId] ?? 0) >= threshold)
      .map((tagId): TagCount => [tagId, linkCounts[tagId] ?? 0]);
  });
}
