export { ChoosePlaceScreen as default } from '@/screens/choose-place/ChoosePlaceScreen';
