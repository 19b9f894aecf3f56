import { useState } from 'react';
import { View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../theme/layout';
import licences from './generated/licences.json';

export function LicenceList() {
  const [shownEntry, setShownEntry] = useState<(typeof licences)[number]>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <AppList
        data={licences}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => (
          <View style={layout.column}>
            <ListRow
              label={item.name}
              description={item.licence}
              onPress={() => {
                setShownEntry(item);
                setIsSheetOpen(true);
              }}
            />
          </View>
        )}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={shownEntry?.name ?? ''}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText variant="small" selectable>
          {shownEntry?.text}
        </AppText>
      </Sheet>
    </>
  );
}
