import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField } from '../engine/fields.ts';

export const userDisabled = defineEvent('user.disabled', z.object({ userId: idField }));
