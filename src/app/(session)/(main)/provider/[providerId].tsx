export { ProviderScreen as default } from '@/screens/provider/ProviderScreen';
