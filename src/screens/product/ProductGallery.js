import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, ProductImage } from '@/components';
import { radius, spacing } from '@/theme';

const HEIGHT_TO_WIDTH_RATIO = 0.76;

export function ProductGallery({ images }) {
  const { t } = useTranslation('product');
  const { top } = useSafeAreaInsets();
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  const [imageIndex, setImageIndex] = useState(0);
  const imageStyle = { width, height: top + width * HEIGHT_TO_WIDTH_RATIO };
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <ScrollView
        horizontal
        pagingEnabled
        role="group"
        tabIndex={0}
        aria-label={t('photos')}
        style={imageStyle}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setImageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {images.map((uri, index) => (
          <ProductImage key={index} uri={uri} style={imageStyle} />
        ))}
      </ScrollView>
      {images.length > 1 && (
        <Badge
          tone="onImage"
          label={`${imageIndex + 1} / ${images.length}`}
          style={styles.counter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: spacing.gutter, bottom: radius.sheet + spacing.md },
});
