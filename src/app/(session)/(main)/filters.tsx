export { FiltersScreen as default } from '@/screens/filters/FiltersScreen';
