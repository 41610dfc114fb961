export { MessagesScreen as default } from '@/components/chat/MessagesScreen';
