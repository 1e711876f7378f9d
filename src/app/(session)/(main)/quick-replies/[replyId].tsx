export { QuickReplyEditorScreen as default } from '@/screens/quick-replies/QuickReplyEditorScreen';
