export { ChatScreen as default } from '@/features/chats/chat-screen';
