import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('console.calls', {
  amiPort: 'AMI port',
  amiPortHint: 'On the same host as ARI.',
  ariUrl: 'ARI address',
  ariUrlExample: 'http://pbx.internal:8088',
  ariUrlHint: 'As this server reaches it.',
  description:
    'Your Asterisk PBX. People with an extension or a business number get a line. A role with Read in Calls reaches colleagues and emergency numbers; Write also reaches outside numbers.',
  emergencyNumbers: 'Emergency numbers',
  emergencyNumbersHint: "Everyone may call these, as well as 112 and 911. List your country's.",
  isVideoEnabled: 'Allow video in calls',
  password: 'AMI and ARI password',
  ringSeconds: 'Seconds of ringing',
  ringSecondsHint: 'Before a call is forwarded or goes to voicemail.',
  stunUrl: 'STUN server',
  title: 'Phone system',
  trunk: 'Trunk',
  trunkHint: 'The PJSIP endpoint for outside and emergency calls.',
  turnSecret: 'TURN shared secret',
  turnUrl: 'TURN server',
  turnUrlHint: 'For networks that block direct audio.',
  username: 'AMI and ARI user',
  webSocketUrl: 'SIP WebSocket address',
  webSocketUrlExample: 'wss://pbx.company.example/ws',
  webSocketUrlHint: 'As phones and browsers reach it.',
});
