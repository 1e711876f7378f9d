export { WriteReviewScreen as default } from '@/screens/reviews/WriteReviewScreen';
