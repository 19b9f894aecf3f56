import type { ReaderImage } from '@tuckleaf/reader';
import { SPACING } from '@tuckleaf/theme';
import { ZoomIn, ZoomOut } from 'lucide-react-native';
import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePinchGesture,
} from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { useReaderSheet } from './useReaderSheet';

const MAX_ZOOM = 4;
const BUTTON_ZOOM_FACTOR = 2;

export function ImageSheet({ image }: { image: ReaderImage | null }) {
  return (
    <Sheet {...useReaderSheet('image')} title="Image" size="full">
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={layout.fill}>
        {image && <ZoomableImage {...image} />}
      </GestureHandlerRootView>
    </Sheet>
  );
}

function ZoomableImage({ uri, description, aspectRatio }: ReaderImage) {
  const { isDark, palette } = useTheme();
  const [zoom, setZoom] = useState(1);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const imageWidth = Math.min(frame.width, frame.height * aspectRatio) * zoom;
  const multiplyZoom = (factor: number) =>
    setZoom((current) => Math.min(Math.max(current * factor, 1), MAX_ZOOM));
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => multiplyZoom(scaleChange),
  });

  function centerImage(width: number, height: number) {
    horizontalRef.current?.scrollTo({ x: (width - frame.width) / 2, animated: false });
    verticalRef.current?.scrollTo({ y: (height - frame.height) / 2, animated: false });
  }

  return (
    <>
      <GestureDetector gesture={pinchGesture}>
        <View
          collapsable={false}
          style={layout.fill}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <ScrollView ref={verticalRef} alwaysBounceVertical={false}>
            <ScrollView
              ref={horizontalRef}
              horizontal
              alwaysBounceHorizontal={false}
              contentContainerStyle={[
                styles.canvas,
                { minWidth: frame.width, minHeight: frame.height },
              ]}
              onContentSizeChange={centerImage}
            >
              <Image
                source={{ uri }}
                accessible
                aria-label={description || 'Image from the story'}
                accessibilityIgnoresInvertColors
                style={[
                  { width: imageWidth, height: imageWidth / aspectRatio },
                  isDark && { backgroundColor: palette.text },
                ]}
              />
            </ScrollView>
          </ScrollView>
        </View>
      </GestureDetector>
      <View style={[layout.row, styles.toolbar]}>
        <AppText variant="small" tone="textMuted" numberOfLines={3} style={layout.fill}>
          {description}
        </AppText>
        <IconButton
          label="Zoom out"
          icon={ZoomOut}
          isDisabled={zoom === 1}
          onPress={() => multiplyZoom(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          label="Zoom in"
          icon={ZoomIn}
          isDisabled={zoom === MAX_ZOOM}
          onPress={() => multiplyZoom(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: 'center', justifyContent: 'center' },
  toolbar: { paddingLeft: SPACING.gutter, paddingRight: SPACING.sm, paddingTop: SPACING.sm },
});
