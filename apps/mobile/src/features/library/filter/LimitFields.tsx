import { listDatePresets, type LimitName } from '@tuckleaf/domain/filters';
import { useDebouncedText } from '@tuckleaf/state/library/useDebouncedText';
import { useCore } from '@tuckleaf/state/useCore';
import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { InlineError } from '../../../components/InlineError';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import type { FilterDraft } from './useFilterDraft';

/** Half-typed text such as `50,0` is invalid, so a message waits for typing to pause. */
const ERROR_DELAY_MS = 700;

const FIELD_LABELS: Record<LimitName, { label: string; placeholder: string }> = {
  minWords: { label: 'Minimum words', placeholder: '0' },
  maxWords: { label: 'Maximum words', placeholder: 'Any' },
  updatedFrom: { label: 'Updated from', placeholder: 'YYYY-MM-DD' },
  updatedTo: { label: 'Updated until', placeholder: 'Today' },
};

interface LimitRangeProps {
  draft: FilterDraft;
  lowerName: LimitName;
  upperName: LimitName;
}

function LimitRange({ draft, lowerName, upperName }: LimitRangeProps) {
  const isLargeText = useIsLargeText();
  const currentError = draft.limitErrors[lowerName] ?? draft.limitErrors[upperName] ?? '';
  const error = useDebouncedText(currentError, ERROR_DELAY_MS);

  const renderField = (name: LimitName) => (
    <TextField
      {...FIELD_LABELS[name]}
      isLabelHidden={!isLargeText}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      value={draft.limitTexts[name]}
      onChangeText={(text) => draft.typeLimit(name, text)}
      onBlur={draft.finishTyping}
      containerStyle={!isLargeText && layout.fill}
    />
  );

  return (
    <View style={styles.range}>
      <View style={isLargeText ? layout.stack : layout.row}>
        {renderField(lowerName)}
        {!isLargeText && <AppText>to</AppText>}
        {renderField(upperName)}
      </View>
      {error !== '' && <InlineError message={error} />}
    </View>
  );
}

export function WordLimits({ draft }: { draft: FilterDraft }) {
  return (
    <Section title="Words">
      <LimitRange draft={draft} lowerName="minWords" upperName="maxWords" />
    </Section>
  );
}

export function DateLimits({ draft }: { draft: FilterDraft }) {
  const { clock } = useCore();
  return (
    <Section title="Date updated">
      <View style={layout.wrap}>
        {listDatePresets(clock.now()).map(({ label, updatedFrom }) => {
          const isSelected = draft.query.filter.updatedFrom === updatedFrom;
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              state={isSelected ? 'selected' : 'default'}
              onPress={() => {
                draft.typeLimit('updatedFrom', isSelected ? '' : updatedFrom);
                draft.finishTyping();
              }}
            />
          );
        })}
      </View>
      <LimitRange draft={draft} lowerName="updatedFrom" upperName="updatedTo" />
    </Section>
  );
}

const styles = StyleSheet.create({ range: { gap: SPACING.sm, marginBottom: SPACING.xs } });
