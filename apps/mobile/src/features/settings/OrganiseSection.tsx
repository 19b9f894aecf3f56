import { useNavigation } from '@react-navigation/native';
import { Tags } from 'lucide-react-native';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

export function OrganiseSection() {
  const navigation = useNavigation();
  return (
    <Section title="Organise">
      <RowCard>
        <ListRow
          label="Personal tags"
          description="Rename, merge or delete them"
          icon={Tags}
          onPress={() => navigation.navigate('PersonalTags')}
        />
      </RowCard>
    </Section>
  );
}
