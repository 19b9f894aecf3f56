import { useNavigation } from '@react-navigation/native';
import { Scale } from 'lucide-react-native';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { usePlatform } from '../../state/usePlatform';

export function AboutSection() {
  const navigation = useNavigation();
  const { appVersion } = usePlatform();
  return (
    <Section title="About">
      <RowCard>
        <ListRow label="Licences" icon={Scale} onPress={() => navigation.navigate('Licences')} />
      </RowCard>
      <AppText variant="small" tone="textMuted">
        Tuckleaf is an unofficial reader. It is not affiliated with or endorsed by the Archive of
        Our Own or the Organization for Transformative Works, and it never asks for your archive
        login.
      </AppText>
      <AppText variant="mono" tone="textMuted" selectable>{`Tuckleaf ${appVersion}`}</AppText>
    </Section>
  );
}
