import { getSessionComponent } from '#platform/session/lazy.ts';

export default getSessionComponent('PasswordResetScreen');
