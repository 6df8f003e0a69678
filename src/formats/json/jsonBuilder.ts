import clarinet from 'clarinet';
import { ImportError } from '../importError';
import {
  MAX_JSON_DEPTH,
  MAX_MEDIA_BYTES,
  MAX_MEDIA_MEGABYTES,
} from '../limits';

export type JsonObject = Record<string, unknown>;

export interface StreamedItem {
  /** The root key of the array that holds `value`. */
  key: string;
  value: unknown;
}

interface Frame {
  container: JsonObject | unknown[];
  /** For an object, the key that the next value belongs to. */
  key?: string;
}

// Base64 takes 4/3 of the size, and its optional line breaks a little more.
clarinet.MAX_BUFFER_LENGTH = MAX_MEDIA_BYTES * 1.4;

function rejectSyntax(): never {
  throw new ImportError('damaged');
}

/**
 * Builds a JSON object from consecutive pieces of its text. The elements of the
 * root's arrays `streamedKeys` are handed out as they complete instead of being
 * kept, so those arrays stay empty.
 */
export function createJsonBuilder(streamedKeys: readonly string[]) {
  const parser = clarinet.parser();
  const root: JsonObject = Object.create(null);
  const frames: Frame[] = [];
  const streamedItems: StreamedItem[] = [];
  let isComplete = false;

  function openContainer(container: Frame['container'], key?: string): void {
    if (isComplete) {
      rejectSyntax();
    }
    if (frames.push({ container, key }) > MAX_JSON_DEPTH) {
      throw new ImportError('nestedTooDeeply', { limit: MAX_JSON_DEPTH });
    }
  }

  function addValue(value: unknown): void {
    const frame = frames[frames.length - 1] ?? rejectSyntax();
    const rootKey = frames[0].key ?? rejectSyntax();
    if (!Array.isArray(frame.container)) {
      frame.container[frame.key ?? rejectSyntax()] = value;
      frame.key = undefined;
    } else if (frames.length === 2 && streamedKeys.includes(rootKey)) {
      streamedItems.push({ key: rootKey, value });
    } else {
      frame.container.push(value);
    }
  }

  function closeContainer(): void {
    const { container } = frames.pop() ?? rejectSyntax();
    if (container === root) {
      isComplete = true;
    } else {
      addValue(container);
    }
  }

  parser.onopenobject = firstKey =>
    openContainer(frames.length === 0 ? root : Object.create(null), firstKey);
  parser.onopenarray = () => openContainer([]);
  parser.oncloseobject = closeContainer;
  parser.onclosearray = closeContainer;
  parser.onkey = key => {
    frames[frames.length - 1].key = key;
  };
  parser.onvalue = addValue;
  parser.onerror = ({ message }) => {
    throw message.startsWith('Max buffer length exceeded')
      ? new ImportError('itemTooLarge', { limit: MAX_MEDIA_MEGABYTES })
      : new ImportError('damaged');
  };

  return {
    /** Holds the fields that are complete so far. */
    root,
    /** Returns the streamed items that `text` completes. */
    write(text: string): StreamedItem[] {
      // clarinet would take a NUL character for the end of `text`.
      if (text.includes('\0')) {
        rejectSyntax();
      }
      parser.write(text);
      return streamedItems.splice(0);
    },
    /** Throws unless the text was one complete object. */
    close(): void {
      parser.close();
      if (!isComplete) {
        rejectSyntax();
      }
    },
  };
}
