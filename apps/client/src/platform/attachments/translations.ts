import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('attachments', {
  attach: 'Attach',
  attachFile: 'Attach a file',
  attachPhoto: 'Attach a photo',
  attachedFiles: 'Attached files',
  addingFiles: 'Adding files',
  dropFiles: 'Drop files to attach them',
  tooManyFiles: 'Attach at most {{count}} files.',
  remove: 'Remove {{name}}',

  uploading: 'Uploading {{name}}',
  waitingToUpload: 'Waiting',
  cancelUpload: 'Cancel upload of {{name}}',
  download: 'Download {{name}}',
  downloadOffline: 'You can download this when you are back online.',
  savedToDownloads: 'Saved to Downloads.',

  openImage: 'Open {{name}}',
  imagePosition: '{{position}} of {{total}}',
  previousImage: 'Previous image',
  nextImage: 'Next image',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  close: 'Close',
  imageOffline: 'It will load when you are back online.',

  voiceClip: 'Voice clip',
  playbackFailed: "Can't play this. Check your connection and try again.",
  record: 'Record a voice clip',
  recordHint: 'Hold to record and release to send, or tap to start and stop.',
  recording: 'Recording',
  releaseToSend: 'Release to send',
  discardRecording: 'Discard recording',
  sendRecording: 'Send voice clip',
  recordingLimit: 'Recording stopped. A voice clip can be up to 5 minutes long.',
  microphoneUnavailable: "Can't use the microphone. Allow it in your settings and try again.",
});
