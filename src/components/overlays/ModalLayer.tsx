import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { FILL_STYLE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ModalLayerProps {
  /** The accessible name. A screen reader speaks it when the layer opens. */
  label: string;
  children: ReactNode;
  /** Called for Android's back button. */
  onRequestClose: () => void;
}

/** Renders above every screen, including a modal route. */
export function ModalLayer({ label, children, onRequestClose }: ModalLayerProps): ReactNode {
  // Neither native container passes a name to VoiceOver or TalkBack.
  useAnnouncement(label);
  const content = <GestureHandlerRootView style={FILL_STYLE}>{children}</GestureHandlerRootView>;
  // UIKit cannot present a Modal from the root while the root already presents a modal route.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
