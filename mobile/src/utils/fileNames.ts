import { splitGraphemes } from 'unicode-segmenter/grapheme';

// The longest name that a file system accepts.
const EXPORT_NAME_MAX_BYTES = 255;

/** Returns the lower-case extension without its dot, or an empty string. It has only ASCII letters and digits. */
export function getFileExtension(fileName: string): string {
  return /\.([a-z\d]{1,10})$/.exec(fileName.toLowerCase())?.[1] ?? '';
}

/** Returns `fileName` without its extension. */
export function getBaseName(fileName: string): string {
  const extension = getFileExtension(fileName);
  return extension ? fileName.slice(0, -extension.length - 1) : fileName;
}

/** Returns the longest prefix of whole graphemes whose UTF-8 encoding has at most `maxBytes`. */
function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (encoder.encode(prefix + grapheme).length > maxBytes) {
      break;
    }
    prefix += grapheme;
  }
  return prefix;
}

/** Returns the name under which another app receives the file: one valid path segment, close to `fileName`. */
export function getExportName(fileName: string): string {
  const baseName = getBaseName(fileName);
  // expo-file-system leaves square brackets unescaped in a URI, which Android then rejects.
  const safeBaseName = baseName.replace(/[/\\:*?"<>|[\]\p{Cc}]/gu, '_').replace(/^\.+|^$/, '_');
  const suffix = fileName.slice(baseName.length);
  return truncateToBytes(safeBaseName, EXPORT_NAME_MAX_BYTES - suffix.length) + suffix;
}
