import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('mediaServer', {
  title: 'Media server',
  description:
    'The Janus server that carries the sound and video of meetings. The test also checks ffmpeg, which Go live needs.',
  url: 'WebSocket address',
  urlExample: 'ws://127.0.0.1:8188',
  apiSecret: 'API secret',
  turnUrls: 'TURN addresses',
  turnUrlsExample: 'turns:turn.company.example:443',
  turnUrlsHint: 'Optional, for people on networks that block UDP. Separate several with commas.',
  turnSecret: 'TURN secret',
});
