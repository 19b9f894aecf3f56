import { Search, X } from 'lucide-react-native';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedInput } from './TextField';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const hasText = props.value !== '';
  return (
    <View style={styles.field}>
      <ThemedInput
        {...props}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, hasText && styles.inputWithText]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={18} tone="textMuted" />
      </View>
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton
            label="Clear search"
            icon={X}
            tone="textMuted"
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 40 },
  inputWithText: { paddingRight: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
