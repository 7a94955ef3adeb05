import { translateMessage } from '@atrium/domain/engine/i18n';
import type { Problem } from '@atrium/domain/engine/problem';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import type { ReactNode } from 'react';

import { Banner } from '#ui/banner.tsx';

export function ProblemBanner({ problem, message }: { problem: Problem; message?: string }): ReactNode {
  const isSessionEnd = problem.code === 'session_expired' || problem.code === 'session_revoked';

  return (
    <Banner
      isInset
      tone={isSessionEnd ? 'accent' : 'danger'}
      icon={CircleAlert}
      title={translateMessage(problem.errors?.[0]?.detail ?? problem.detail)}
      message={message}
    />
  );
}
