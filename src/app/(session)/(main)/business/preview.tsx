export { ProviderPreviewScreen as default } from '@/screens/provider/ProviderPreviewScreen';
