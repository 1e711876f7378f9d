export { QuickRepliesScreen as default } from '@/screens/quick-replies/QuickRepliesScreen';
