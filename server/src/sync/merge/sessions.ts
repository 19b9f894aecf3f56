import type { RecordOf } from '../records';
import type { FieldMerger } from './field-merger';
import type { RecordSet } from './record-set';

export function mergeSession(
  records: RecordSet,
  merger: FieldMerger,
  change: RecordOf<'session'>,
): undefined {
  const stored = records.findRecord('session', change.id);
  const session =
    stored?.type === 'session'
      ? merger.mergeField('session', stored.session, change.session)
      : merger.acceptField('session', change.session);
  records.saveRecord({ ...change, session }, merger.getState());
}
