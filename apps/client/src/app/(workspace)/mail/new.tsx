import { createId } from '@atrium/domain/engine/ids';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { getDraftHref } from '#features/mail/hrefs.ts';

export default function NewMailRedirect(): ReactNode {
  const [draftId] = useState(createId);
  return <Redirect href={`${getDraftHref(draftId)}?mode=new`} />;
}
