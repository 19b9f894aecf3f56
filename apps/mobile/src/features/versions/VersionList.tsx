import type { EpubVersion } from '@tuckleaf/core/versions';
import { useState } from 'react';
import { View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { layout } from '../../theme/layout';
import { RestoreVersionSheet } from './RestoreVersionSheet';
import { VersionCard } from './VersionCard';
import { VersionMenu } from './VersionMenu';

/** `versions` has the latest import first. */
export function VersionList({ versions }: { versions: EpubVersion[] }) {
  const [versionIdToRestore, setVersionIdToRestore] = useState<string | null>(null);
  const [menu, setMenu] = useState<{ version: EpubVersion; isOpen: boolean } | null>(null);

  return (
    <>
      <AppList
        data={versions}
        keyExtractor={(version) => version.id}
        renderItem={({ item: version, index }) => (
          <View style={layout.column}>
            <VersionCard
              version={version}
              comparedVersionId={version.previousVersionId ?? versions[index + 1]?.id}
              onRestore={() => setVersionIdToRestore(version.id)}
              onOpenMenu={() => setMenu({ version, isOpen: true })}
            />
          </View>
        )}
        ListFooterComponent={
          <AppText variant="small" tone="textMuted" style={layout.column}>
            Your highlights and notes move with the version you choose.
          </AppText>
        }
      />
      <RestoreVersionSheet
        versionId={versionIdToRestore}
        onClose={() => setVersionIdToRestore(null)}
      />
      {menu && <VersionMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}
