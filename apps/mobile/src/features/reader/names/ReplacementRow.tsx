import type { ReplacementForm } from '@tuckleaf/domain/name-replacement';
import { SPACING } from '@tuckleaf/theme';
import { Trash2 } from 'lucide-react-native';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';

interface ReplacementRowProps {
  control: Control<ReplacementForm>;
  index: number;
  onRemove: () => void;
}

export function ReplacementRow({ control, index, onRemove }: ReplacementRowProps) {
  const isStacked = useIsLargeText();
  const fieldProps = { control, isStacked };
  return (
    <Card role="group" aria-label={`Replacement ${index + 1}`} style={styles.card}>
      <View style={[styles.fields, !isStacked && styles.inlineFields]}>
        <ReplacementField
          {...fieldProps}
          name={`replacements.${index}.placeholder`}
          label="Replace"
          autoCapitalize="none"
        />
        <ReplacementField
          {...fieldProps}
          name={`replacements.${index}.name`}
          label="With"
          placeholder="A name"
          autoCapitalize="words"
        />
      </View>
      <IconButton
        label={`Remove replacement ${index + 1}`}
        icon={Trash2}
        tone="textMuted"
        onPress={onRemove}
      />
    </Card>
  );
}

interface ReplacementFieldProps extends Pick<TextInputProps, 'autoCapitalize' | 'placeholder'> {
  control: Control<ReplacementForm>;
  name: `replacements.${number}.${'placeholder' | 'name'}`;
  label: string;
  isStacked: boolean;
}

function ReplacementField({ control, name, isStacked, ...props }: ReplacementFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      autoCorrect={false}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      containerStyle={!isStacked && layout.fill}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: SPACING.xs },
  fields: { flex: 1, gap: SPACING.sm },
  inlineFields: { flexDirection: 'row' },
});
