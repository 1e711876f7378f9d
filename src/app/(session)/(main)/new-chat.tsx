export { NewChatScreen as default } from '@/screens/new-chat/NewChatScreen';
