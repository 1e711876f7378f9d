export { PromotionScreen as default } from '@/screens/business/PromotionScreen';
