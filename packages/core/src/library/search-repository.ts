import sql, { join, type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';

/** The terms of a search that match the same personal tags. Usually that is all terms and no tag. */
interface TermGroup {
  matchExpression: string;
  personalTagIdsJson: string;
}

function buildGroupCondition({ matchExpression, personalTagIdsJson }: TermGroup): Sql {
  return sql`story.key IN (
    SELECT rowid FROM story_search(${matchExpression})
    UNION ALL SELECT tagged.key FROM json_each(${personalTagIdsJson})
      CROSS JOIN story_personal_tag ON personal_tag_id = value
      CROSS JOIN story AS tagged ON tagged.id = story_id)`;
}

/** Builds the condition that each of `terms` is in a story's document or in a personal tag of it. */
export async function resolveSearchCondition(
  reader: SqlReader,
  terms: readonly string[],
): Promise<Sql> {
  const groups = await reader.query<TermGroup>(
    `SELECT group_concat(term.value, ' ') AS matchExpression,
       (SELECT json_group_array(id) FROM personal_tag_search(term.value)) AS personalTagIdsJson
     FROM json_each(?) AS term GROUP BY personalTagIdsJson`,
    [JSON.stringify(terms)],
  );
  return join(groups.map(buildGroupCondition), ' AND ');
}
