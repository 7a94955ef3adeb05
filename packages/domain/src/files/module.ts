import type { DomainModule } from '../engine/registry.ts';
import {
  addVersion,
  createFolder,
  moveFile,
  renameFile,
  restoreVersion,
  shareFile,
  uploadFile,
} from './commands.ts';
import { saveFileCopy } from './copy-commands.ts';
import { fileKind, FILES, fileVersionKind } from './rows.ts';
import { deleteFile, restoreFile, trashFile } from './trash-commands.ts';

export const filesDomain: DomainModule = {
  name: FILES,
  kinds: [fileKind, fileVersionKind],
  commands: [
    createFolder,
    uploadFile,
    saveFileCopy,
    addVersion,
    restoreVersion,
    renameFile,
    moveFile,
    shareFile,
    trashFile,
    restoreFile,
    deleteFile,
  ],
};
