import { MAX_BACKUP_MEGABYTES } from '../../backup/backupFile';
import type { BackupFailure } from '../../store/backup/backupFailure';

export interface FailureText {
  readonly title: string;
  readonly message: string;
}

const CHOOSE_ANOTHER = 'Nothing was changed. Choose another backup.';

export const FAILURE_TEXTS: Record<BackupFailure, FailureText> = {
  offline: {
    title: 'You are offline',
    message: 'Connect to the internet and try again.',
  },
  unavailable: {
    title: 'Google Drive could not be reached',
    message: 'Check your connection, or try again in a few minutes.',
  },
  denied: {
    title: 'Google Drive access was not given',
    message:
      'Kinworth needs your permission to use Drive. It sees only the files that it created.',
  },
  revoked: {
    title: 'Backup is off',
    message:
      'Kinworth no longer has access to your Google Drive. Connect it again to continue.',
  },
  storageFull: {
    title: 'Your Google Drive is full',
    message: 'Free up space in Drive, or save a backup file instead.',
  },
  blockedByAdministrator: {
    title: 'An administrator blocks Drive backup',
    message: 'Use a personal Google account, or a backup file instead.',
  },
  notConfigured: {
    title: 'Drive backup is not set up in this build',
    message: 'Backup files work without Google.',
  },
  notFound: {
    title: 'This backup is no longer in Drive',
    message: CHOOSE_ANOTHER,
  },
  damagedTransfer: {
    title: 'The backup was damaged on its way',
    message: 'Nothing was changed. Try again.',
  },
  missingKey: {
    title: 'Backup needs your passphrase',
    message: 'This phone no longer has the key that encrypts your backups.',
  },
  deviceStorage: {
    title: 'This phone could not read or save the data',
    message: 'Nothing was changed. Free up some storage and try again.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: `A Kinworth backup can be at most ${MAX_BACKUP_MEGABYTES} MB.`,
  },
  malformed: {
    title: 'This file is damaged or not a Kinworth backup',
    message: CHOOSE_ANOTHER,
  },
  newerVersion: {
    title: 'Update the app to restore this backup',
    message: 'It was made by a newer version of Kinworth. Nothing was changed.',
  },
  authenticationFailed: {
    title: 'Passphrase incorrect',
    message: 'Capital letters and spaces count.',
  },
  invalidRow: {
    title: 'This backup is damaged',
    message: `One of its records has an invalid number, date or name. ${CHOOSE_ANOTHER}`,
  },
  duplicateRow: {
    title: 'This backup is damaged',
    message: `It contains the same record twice. ${CHOOSE_ANOTHER}`,
  },
  danglingReference: {
    title: 'This backup is damaged',
    message: `It refers to an account, holding or person that it does not contain. ${CHOOSE_ANOTHER}`,
  },
};
