export { CodeScreen as default } from '@/screens/code/CodeScreen';
