import { setUserRating } from '@tuckleaf/core/library';
import { MAX_USER_RATING, type Story } from '@tuckleaf/domain';
import { formatCount } from '@tuckleaf/domain/format';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Star, StarOff } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';

const RATINGS = Array.from({ length: MAX_USER_RATING + 1 }, (_, rating) => rating);

export function RatingPicker({ story: { id, userRating } }: { story: Story }) {
  const setRating = useLocalMutation((core, rating: number | null) =>
    setUserRating(core, id, rating),
  );

  function renderOption(rating: number) {
    const isActive = rating === 0 ? userRating === 0 : rating <= (userRating ?? 0);
    return (
      <Touchable
        key={rating}
        label={formatCount(rating, 'star')}
        role="radio"
        aria-checked={rating === userRating}
        onPress={() => setRating.mutate(rating)}
        style={styles.option}
      >
        <Icon
          icon={rating === 0 ? StarOff : Star}
          size={rating === 0 ? 20 : 26}
          tone={rating > 0 || isActive ? 'accent' : 'textMuted'}
          isFilled={rating > 0 && isActive}
        />
      </Touchable>
    );
  }

  return (
    <View>
      <View style={[layout.wrap, styles.titleRow]}>
        <AppText style={styles.title}>
          {'Your rating  '}
          <AppText variant="small" tone="textMuted">
            {userRating === null ? 'Not rated' : `${userRating} of ${MAX_USER_RATING}`}
          </AppText>
        </AppText>
        {userRating !== null && (
          <TextButton label="Clear rating" onPress={() => setRating.mutate(null)} />
        )}
      </View>
      <View role="radiogroup" aria-label="Your rating" style={styles.options}>
        {RATINGS.map(renderOption)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 34, alignContent: 'center', marginTop: 4 },
  title: { flexGrow: 1, flexShrink: 1 },
  options: { flexDirection: 'row', maxWidth: 288, marginHorizontal: -10 },
  option: { flex: 1, minWidth: 44, alignItems: 'center', justifyContent: 'center' },
});
