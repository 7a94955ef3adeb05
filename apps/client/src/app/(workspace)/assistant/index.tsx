import { getAssistantComponent } from '#features/assistant/lazy.ts';

export default getAssistantComponent('AssistantScreen');
