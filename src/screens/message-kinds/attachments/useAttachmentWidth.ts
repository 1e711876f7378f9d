import { useWindowDimensions } from 'react-native';

const MAX_WIDTH = 280;
const MAX_WINDOW_FRACTION = 0.74;

/** All attachment bubbles have this width, so that consecutive ones align. */
export function useAttachmentWidth(): number {
  return Math.min(MAX_WIDTH, Math.floor(useWindowDimensions().width * MAX_WINDOW_FRACTION));
}
