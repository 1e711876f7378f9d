export { MediaViewerScreen as default } from '@/screens/media-viewer/MediaViewerScreen';
