export { BlockedUsersScreen as default } from '@/screens/blocked-users/BlockedUsersScreen';
