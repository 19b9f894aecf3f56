import { useIsFocused } from '@react-navigation/native';
import { useStoryDetails as useDetails } from '@tuckleaf/state/library/useStoryDetails';

export type { StoryDetails } from '@tuckleaf/state/library/useStoryDetails';

/** It does not refresh under the Reader, which saves a position on every page turn. */
export const useStoryDetails = (storyId: string) => useDetails(storyId, useIsFocused());
