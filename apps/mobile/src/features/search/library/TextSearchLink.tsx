import { useNavigation } from '@react-navigation/native';
import { TextSearch } from 'lucide-react-native';

import { Banner } from '../../../components/Banner';

/** Offers to look for the Library's search text in the stories' own text. */
export function TextSearchLink({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  if (searchText.trim() === '') return null;
  return (
    <Banner
      icon={TextSearch}
      tone="accent"
      title="Search inside stories"
      onPress={() => navigation.navigate('TextSearch', { text: searchText })}
    />
  );
}
