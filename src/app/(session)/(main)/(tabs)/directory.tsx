export { DirectoryScreen as default } from '@/screens/directory/DirectoryScreen';
