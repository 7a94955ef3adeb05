import { auditModule } from './audit/manifest.ts';
import { authModule } from './auth/manifest.ts';
import { blobsModule } from './blobs/manifest.ts';
import { pruneIdempotencyKeys } from './commands/idempotency.ts';
import { connectionsModule } from './connections/manifest.ts';
import { pruneLog } from './feed/change-log.ts';
import { importsModule } from './imports/manifest.ts';
import { mailerModule } from './mailer/manifest.ts';
import type { ServerModule } from './module.ts';
import { monitoringModule } from './monitoring/manifest.ts';
import { notifyModule } from './notify/manifest.ts';
import { organisationModule } from './organisation/manifest.ts';
import { presenceModule } from './presence/manifest.ts';
import { remindersModule } from './reminders/manifest.ts';
import { restoreModule } from './restore/recovery.ts';
import { searchModule } from './search/manifest.ts';
import { addDays } from './time.ts';

const LOG_RETENTION_DAYS = 30;
const IDEMPOTENCY_RETENTION_DAYS = 7;

export const engineModule: ServerModule = {
  migrations: new URL('./db/migrations/', import.meta.url),
  async pruneTables(connection, now) {
    await pruneLog(connection, addDays(now, -LOG_RETENTION_DAYS));
    await pruneIdempotencyKeys(connection, addDays(now, -IDEMPOTENCY_RETENTION_DAYS));
  },
};

/** The parts of the platform, which every server runs. */
export const platformModules: readonly ServerModule[] = [
  engineModule,
  organisationModule,
  auditModule,
  importsModule,
  connectionsModule,
  authModule,
  blobsModule,
  mailerModule,
  searchModule,
  presenceModule,
  notifyModule,
  remindersModule,
  restoreModule,
  monitoringModule,
];
