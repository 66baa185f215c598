import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { IncomingFiles } from '.';
import { getTemporaryFile } from './files';

/** Android's SEND intent has no URL, so expo-sharing emits `<scheme>://expo-sharing` for it. */
function takeSharedUri(): string | undefined {
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  return payload?.value;
}

/** Undefined when `url` does not deliver a file. */
function getSourceUri(url: string): string | undefined {
  if (Platform.OS === 'ios') return url.startsWith('file://') ? url : undefined;
  const uri = url.endsWith('://expo-sharing') ? takeSharedUri() : url;
  // A file URI from another Android app could only name this app's own private files.
  return uri?.startsWith('content://') ? uri : undefined;
}

/**
 * iOS delivers a copy in Documents/Inbox, which the app must remove. Android's read grant is
 * temporary, and `File.open` does not support a chat app's content provider.
 */
async function copyToTemporaryFile(sourceUri: string): Promise<string> {
  const source = new File(sourceUri);
  const copy = getTemporaryFile(randomUUID());
  await (Platform.OS === 'ios' ? source.move(copy) : source.copy(copy));
  return copy.uri;
}

/** Create one for each Android activity. `withLaunchIntentReset` discards a repeated intent. */
export function createIncomingFiles(): IncomingFiles {
  let isLaunchUrlHandled = false;
  return {
    subscribe(listener) {
      async function handleUrl(url: string | null) {
        const sourceUri = url && getSourceUri(url);
        if (sourceUri) listener(await copyToTemporaryFile(sourceUri).catch(() => null));
      }

      if (!isLaunchUrlHandled) void Linking.getInitialURL().then(handleUrl);
      isLaunchUrlHandled = true;
      const subscription = Linking.addEventListener('url', ({ url }) => void handleUrl(url));
      return () => subscription.remove();
    },
  };
}
