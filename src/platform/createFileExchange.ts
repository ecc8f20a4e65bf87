import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';
import type {
  FileExchange,
  PickedFile,
  SharedFile,
} from '../services/FileExchange';
import { deleteIfExists } from './deleteIfExists';

const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/file-exchange`;
const PICKED_COPY_PATH = `${TEMPORARY_DIRECTORY}/picked`;

/** Offers every file type, because providers mislabel CSV and backup files. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/**
 * iOS hands over a copy in the app's sandbox. It moves to where
 * `deleteTemporaryFiles` finds it, in case it is never read.
 */
async function movePickedCopy(uri: string): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  await deleteIfExists(PICKED_COPY_PATH);
  await moveFile(decodeURIComponent(uri), PICKED_COPY_PATH);
  return PICKED_COPY_PATH;
}

async function pickFile(): Promise<PickedFile | null> {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  // Android hands over a content URI of the user's own file.
  const source =
    Platform.OS === 'ios' ? await movePickedCopy(document.uri) : document.uri;
  return {
    fileName: document.name ?? 'Selected file',
    byteCount: document.size,
    async readBytes() {
      try {
        return toByteArray(await readFile(source, 'base64'));
      } finally {
        await deleteIfExists(PICKED_COPY_PATH);
      }
    },
  };
}

/** Leaves the file, since Android can resolve before the receiver reads it. */
async function shareFile(file: SharedFile): Promise<'shared' | 'cancelled'> {
  const path = `${TEMPORARY_DIRECTORY}/${file.fileName}`;
  await mkdir(TEMPORARY_DIRECTORY);
  // With 'utf8', writeFile converts in JavaScript and blocks the UI for seconds.
  const bytes = new TextEncoder().encode(file.content);
  await writeFile(path, fromByteArray(bytes), 'base64');
  const { success } = await Share.open({
    url: `file://${encodeURI(path)}`,
    type: file.mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}

async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

export function createFileExchange(): FileExchange {
  return {
    pickFile,
    shareFile,
    shareText,
    deleteTemporaryFiles: () => deleteIfExists(TEMPORARY_DIRECTORY),
  };
}
