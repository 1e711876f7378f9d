import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { FILL_STYLE } from '@/constants/layout';

interface ModalLayerProps {
  children: ReactNode;
  /** Called for Android's back button. */
  onRequestClose: () => void;
}

/** Renders above every screen, including a modal route. */
export function ModalLayer({ children, onRequestClose }: ModalLayerProps): ReactNode {
  const content = <GestureHandlerRootView style={FILL_STYLE}>{children}</GestureHandlerRootView>;
  // UIKit cannot present a Modal from the root while the root already presents a modal route.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
