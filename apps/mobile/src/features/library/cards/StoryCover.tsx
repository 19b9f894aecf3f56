import type { StorySummary } from '@tuckleaf/core/library';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { COVER_LEAF_COLOR, COVER_TEXT_COLOR, getCoverColor, RADIUS } from '@tuckleaf/theme';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useIsLargeText } from '../../../state/useSystemState';
import { FONTS } from '../../../theme/typography';

const HEIGHT_RATIO = 1.45;
/** In degrees. They vary the covers of one fandom, which share a colour. */
const LEAF_ANGLES = [-12, 2, 16, 28];

interface StoryCoverProps {
  story: Pick<StorySummary, 'title' | 'fandoms' | 'coverPath'>;
  width: number;
}

/** A decorative cover. The drawn one stays under the file's, in case that fails to load. */
export const StoryCover = memo(function StoryCover({ story, width }: StoryCoverProps) {
  // The title on a cover cannot scale, so it is left out for those who need large text.
  const isLargeText = useIsLargeText();
  const coverStyle = {
    width,
    height: width * HEIGHT_RATIO,
    padding: width * 0.09,
    paddingRight: width * 0.04,
    backgroundColor: getCoverColor(story.fandoms[0] ?? story.title),
  };
  const leafSize = width * 0.66;
  const leafStyle = {
    width: leafSize,
    height: leafSize,
    right: -leafSize * 0.16,
    bottom: -leafSize * 0.16,
    borderTopRightRadius: leafSize * 0.85,
    borderBottomLeftRadius: leafSize * 0.85,
    transform: [{ rotate: `${LEAF_ANGLES[story.title.length % LEAF_ANGLES.length]}deg` }],
  };
  const titleStyle = { fontSize: width * 0.132, lineHeight: width * 0.16 };

  return (
    <View aria-hidden style={[styles.cover, coverStyle]}>
      <View style={[styles.leaf, leafStyle]}>
        <View style={[styles.vein, { backgroundColor: coverStyle.backgroundColor }]} />
      </View>
      {!isLargeText && (
        <AppText allowFontScaling={false} numberOfLines={5} style={[styles.title, titleStyle]}>
          {story.title}
        </AppText>
      )}
      {story.coverPath !== null && <CoverImage key={story.coverPath} path={story.coverPath} />}
    </View>
  );
});

function CoverImage({ path }: { path: string }) {
  const { data: uri } = useLocalQuery({
    queryKey: ['coverUri', path],
    topics: [],
    queryFn: (core) => core.libraryFiles.getUri(path),
  });
  if (uri === undefined) return null;
  return (
    <Image accessibilityIgnoresInvertColors source={{ uri }} style={StyleSheet.absoluteFill} />
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: RADIUS.cover },
  leaf: { position: 'absolute', justifyContent: 'center', backgroundColor: COVER_LEAF_COLOR },
  vein: { height: '2.5%', transform: [{ rotate: '45deg' }, { translateX: '14%' }] },
  title: { fontFamily: FONTS.display, color: COVER_TEXT_COLOR },
});
