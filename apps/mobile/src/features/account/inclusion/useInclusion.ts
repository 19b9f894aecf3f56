import { useNavigation } from '@react-navigation/native';
import { excludeStories, includeStories } from '@tuckleaf/core/sync';
import { FREE_LIMIT_MESSAGE } from '@tuckleaf/domain/account';
import { formatNumber } from '@tuckleaf/domain/format';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

interface InclusionEdit {
  storyIds: readonly string[];
  isIncluded: boolean;
  /** Shown if the edit applies to every story. */
  message?: string;
}

/** Returns the function that turns sync on or off for stories, and explains a refusal. */
export function useInclusion() {
  const navigation = useNavigation();

  return useLocalMutation(async (core, { storyIds, isIncluded, message }: InclusionEdit) => {
    if (!isIncluded) await excludeStories(core, storyIds);
    const result = isIncluded ? await includeStories(core, storyIds) : null;

    if (result && result.refusedCount > 0) {
      const countsText = `: ${formatNumber(result.includedCount)} included, ${formatNumber(result.refusedCount)} left out`;
      showToast({
        message: FREE_LIMIT_MESSAGE + (result.includedCount > 0 ? countsText : ''),
        action: { label: 'See Unlimited', onPress: () => navigation.navigate('Upgrade') },
      });
    } else if (message) {
      showToast({ message });
    }
  }).mutate;
}
