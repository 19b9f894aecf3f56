import { SlidersHorizontal } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SearchField } from '../components/SearchField';
import { FilterSheet } from '../features/library/filter/FilterSheet';
import { StoryMatchList } from '../features/search/library/StoryMatchList';
import { useSearchText } from '../features/search/useSearchText';
import type { ScreenProps } from '../navigation/types';
import { layout } from '../theme/layout';

export function TextSearchScreen({ route }: ScreenProps<'TextSearch'>) {
  const { fieldProps, searchText } = useSearchText(route.params.text);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Text search">
        <IconButton label="Filter" icon={SlidersHorizontal} onPress={() => setIsFilterOpen(true)} />
      </ScreenHeader>
      <View style={layout.column}>
        <SearchField {...fieldProps} label="Search story text" placeholder="A word or a line" />
      </View>
      <StoryMatchList searchText={searchText} />
      <FilterSheet isOpen={isFilterOpen} searchText="" onClose={() => setIsFilterOpen(false)} />
    </Screen>
  );
}
