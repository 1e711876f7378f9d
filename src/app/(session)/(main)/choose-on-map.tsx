export { ChooseOnMapScreen as default } from '@/screens/choose-place/ChooseOnMapScreen';
