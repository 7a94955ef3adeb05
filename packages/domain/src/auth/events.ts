import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField } from '../engine/fields.ts';

/** A session was revoked, or expired because a superseded refresh token was reused. */
export const sessionEnded = defineEvent('session.ended', z.object({ sessionId: idField, userId: idField }));
