export { ReviewReplyScreen as default } from '@/screens/reviews/ReviewReplyScreen';
