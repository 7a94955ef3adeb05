import { getChatComponent } from '#features/chat/lazy.ts';

export default getChatComponent('ConversationScreen');
