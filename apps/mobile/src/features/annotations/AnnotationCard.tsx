import { SPACING } from '@tuckleaf/theme';
import { Pencil } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';

interface AnnotationCardProps {
  /** The parts of the accessible name. A `false` part is left out. */
  labelParts: readonly (string | false)[];
  editLabel: string;
  onEdit: () => void;
  /** Without it there is no passage to open, and the whole card edits. */
  onOpen?: () => void;
  children: ReactNode;
}

export function AnnotationCard({
  labelParts,
  editLabel,
  onEdit,
  onOpen,
  children,
}: AnnotationCardProps) {
  return (
    <Card style={styles.card}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={onOpen ?? onEdit}
        style={[styles.body, onOpen && styles.bodyBesideButton]}
      >
        {children}
      </Touchable>
      {onOpen && <IconButton label={editLabel} icon={Pencil} tone="textMuted" onPress={onEdit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.xs },
  body: { flex: 1, gap: SPACING.xs, padding: 10 },
  bodyBesideButton: { paddingRight: 0 },
});
