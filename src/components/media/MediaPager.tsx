import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const PAGE_GAP = 16;
const MOUNTED_PAGE_COUNT = 3;
/** A vertical drag of this many points closes the pager. */
const CLOSE_DRAG_DISTANCE = 120;

interface MediaPagerProps<Item> {
  items: Item[];
  initialIndex: number;
  getKey: (item: Item) => string;
  /** A page has an explicit size, and receives no touches. Its controls go in `overlay`. */
  renderPage: (item: Item, index: number) => ReactElement;
  onIndexChange?: (index: number) => void;
  onClose: () => void;
  /** Follows the close button in the top bar. */
  header?: ReactNode;
  /** Centered above the current page. */
  overlay?: ReactNode;
  footer?: ReactNode;
  /** False while another view, such as the call bar, is the status bar's background. */
  isUnderStatusBar?: boolean;
}

/** Full-screen pages with swipe, pinch and double-tap zoom. A tap hides or shows the bars. */
export function MediaPager<Item>(props: MediaPagerProps<Item>): ReactNode {
  const { items, initialIndex, getKey, renderPage, onIndexChange, onClose } = props;
  const { header, overlay, footer, isUnderStatusBar = true } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const isClosing = useSharedValue(false);

  function handleIndexChange(nextIndex: number): void {
    setIndex(nextIndex);
    onIndexChange?.(nextIndex);
  }

  // The gallery reports a released drag again on each frame of its return animation.
  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (!released || isClosing.get() || Math.abs(translateY) <= CLOSE_DRAG_DISTANCE) return;
    isClosing.set(true);
    scheduleOnRN(onClose);
  }

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.pager}>
      {isUnderStatusBar && <StatusBar style="light" />}
      <View style={styles.pages}>
        <Gallery
          ref={galleryRef}
          data={items}
          initialIndex={initialIndex}
          keyExtractor={getKey}
          renderItem={(item, pageIndex) => (
            <View aria-hidden={pageIndex !== index}>{renderPage(item, pageIndex)}</View>
          )}
          gap={PAGE_GAP}
          windowSize={MOUNTED_PAGE_COUNT}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
          onTap={() => setAreBarsVisible((areVisible) => !areVisible)}
          onVerticalPull={handleVerticalPull}
        />
      </View>
      <View pointerEvents="box-none" style={styles.overlay}>
        {overlay}
      </View>
      {areBarsVisible && (
        <View style={[styles.bar, styles.topBar(insets.top)]}>
          <IconButton icon="close" label={t('common.close')} variant="onImage" onPress={onClose} />
          {header}
        </View>
      )}
      {areBarsVisible && (Boolean(footer) || items.length > 1) && (
        <View style={[styles.bar, styles.bottomBar(insets.bottom)]}>
          {footer}
          {items.length > 1 && (
            <View style={styles.navigation}>
              <IconButton
                icon="chevron-left"
                label={t('media.previous')}
                variant="onImage"
                isDisabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
              />
              <AppText variant="secondary" weight="medium" color="onImage" aria-live="polite">
                {t('media.position', { position: index + 1, total: items.length })}
              </AppText>
              <IconButton
                icon="chevron-right"
                label={t('media.next')}
                variant="onImage"
                isDisabled={index === items.length - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pager: { backgroundColor: theme.colors.viewerBackground, flex: 1 },
  // The gallery sets z-indexes on its children. This keeps them below the bars.
  pages: { flex: 1, zIndex: 0 },
  overlay: {
    alignItems: 'center',
    bottom: 0,
    justifyContent: 'center',
    left: 0,
    padding: 8,
    position: 'absolute',
    right: 0,
    top: 0,
  },
  bar: {
    backgroundColor: theme.colors.viewerBar,
    left: 0,
    paddingHorizontal: 6,
    position: 'absolute',
    right: 0,
  },
  topBar: (topInset: number) => ({
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    paddingBottom: 8,
    paddingTop: topInset + 8,
    top: 0,
  }),
  bottomBar: (bottomInset: number) => ({
    bottom: 0,
    paddingBottom: bottomInset + 4,
    paddingTop: 4,
  }),
  navigation: { alignItems: 'center', flexDirection: 'row', gap: 16, justifyContent: 'center' },
}));
