// A post's photos and video at full screen, one to a page.
import { isVideoUrl } from '@showcart/domain';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Row } from '@/components';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { useTheme } from '@/context/ThemeContext';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { spacing } from '@/theme';
import { getCachePolicy } from './MediaThumbnail';

function ViewerButton(props) {
  return <IconButton color="onImage" background="gradientControl" {...props} />;
}

function Photo({ url, number, isPrivate }) {
  const { t } = useTranslation('feedback');
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <AppText color="onImage" align="center">
      {t('media.photoFailed')}
    </AppText>
  ) : (
    <Image
      source={url}
      accessible
      accessibilityLabel={t('media.photo', { number })}
      contentFit="contain"
      cachePolicy={getCachePolicy(isPrivate)}
      style={styles.fill}
      onError={() => setHasFailed(true)}
    />
  );
}

export function MediaViewer({ urls, initialIndex, isPrivate, onClose }) {
  useCloseOnBlur(onClose);
  const { t } = useTranslation('feedback');
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [pageSize, setPageSize] = useState(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);

  function renderPage({ item: url, index }) {
    return (
      <View style={[styles.page, pageSize]}>
        {isVideoUrl(url) ? (
          index === pageIndex && <VideoPlayer uri={url} style={styles.fill} />
        ) : (
          <Photo url={url} number={index + 1} isPrivate={isPrivate} />
        )}
      </View>
    );
  }

  function showPage(index) {
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  function handleScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    setPageIndex(Math.min(Math.max(nearestIndex, 0), urls.length - 1));
  }

  function handleLayout({ nativeEvent: { layout } }) {
    setPageSize({ width: layout.width, height: layout.height });
  }

  const frameStyle = {
    backgroundColor: colors.mediaBackground,
    paddingTop: top,
    paddingBottom: bottom,
  };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('media.title')}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.fill, frameStyle]}>
        <ViewerButton
          icon="close"
          label={t('common:close')}
          style={styles.close}
          onPress={onClose}
        />
        <View style={styles.fill} onLayout={handleLayout}>
          {pageSize?.width > 0 && (
            <FlatList
              ref={listRef}
              horizontal
              pagingEnabled
              tabIndex={0}
              showsHorizontalScrollIndicator={false}
              data={urls}
              renderItem={renderPage}
              initialScrollIndex={initialIndex}
              getItemLayout={(_, index) => ({
                index,
                length: pageSize.width,
                offset: pageSize.width * index,
              })}
              onScroll={handleScroll}
            />
          )}
        </View>
        <Row isSpread style={styles.pager}>
          <ViewerButton
            icon="chevron-back"
            label={t('media.previous')}
            disabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <AppText variant="bodyStrong" color="onImage" aria-live="polite">
            {`${pageIndex + 1} / ${urls.length}`}
          </AppText>
          <ViewerButton
            icon="chevron-forward"
            label={t('media.next')}
            disabled={pageIndex === urls.length - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { justifyContent: 'center' },
  close: { alignSelf: 'flex-end', margin: spacing.gutter },
  pager: { padding: spacing.gutter },
});
