import { useIsFocused } from 'expo-router';
import { type ReactNode, type RefObject, useEffect, useLayoutEffect, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { FLOATING_SHADOW, RADII } from '@/constants/layout';

import { Backdrop } from '../overlays/Backdrop';
import { ModalLayer } from '../overlays/ModalLayer';

const MARGIN = 8;

interface AnchoredMenuProps {
  label: string;
  anchorRef: RefObject<View | null>;
  /** A copy of the anchor's content, which is drawn above the backdrop. */
  preview: ReactNode;
  alignment: 'flex-start' | 'flex-end';
  children: ReactNode;
  onClose: () => void;
}

/** A menu below its anchor. Both move up if the menu would leave the screen. */
export function AnchoredMenu({
  label,
  anchorRef,
  preview,
  alignment,
  children,
  onClose,
}: AnchoredMenuProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);

  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [anchorRef]);

  // The modal layer would cover a screen that opens later, such as an incoming call.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  return (
    <ModalLayer label={label} onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <View pointerEvents="box-none" style={styles.column(anchor, insets.top, insets.bottom)}>
        <View pointerEvents="none" style={styles.spacer((anchor?.y ?? 0) - insets.top)} />
        <View aria-hidden pointerEvents="none" style={styles.preview}>
          {preview}
        </View>
        <View
          role="menu"
          accessibilityViewIsModal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={styles.menu(alignment)}
        >
          <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: (anchor: LayoutRectangle | null, topInset: number, bottomInset: number) => ({
    bottom: bottomInset + MARGIN,
    left: anchor?.x,
    opacity: anchor ? 1 : 0,
    position: 'absolute',
    top: topInset,
    width: anchor?.width,
  }),
  spacer: (height: number) => ({ flex: 1, maxHeight: Math.max(height, 0) }),
  preview: { flexShrink: 1, overflow: 'hidden' },
  menu: (alignSelf: AnchoredMenuProps['alignment']) => ({
    alignSelf,
    backgroundColor: theme.isDark ? theme.colors.surface : theme.colors.background,
    borderColor: theme.colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
    marginTop: MARGIN,
    maxHeight: '80%',
    paddingVertical: 4,
    width: 256,
  }),
}));
