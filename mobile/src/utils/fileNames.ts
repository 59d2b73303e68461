/** Returns the lower-case extension without its dot, or an empty string. It has only ASCII letters and digits. */
export function getFileExtension(fileName: string): string {
  return /\.([a-z\d]{1,10})$/.exec(fileName.toLowerCase())?.[1] ?? '';
}

/** Returns `fileName` without its extension. */
export function getBaseName(fileName: string): string {
  const extension = getFileExtension(fileName);
  return extension ? fileName.slice(0, -extension.length - 1) : fileName;
}

// File systems allow 255 bytes, and a code point takes up to 4.
const EXPORT_BASE_NAME_MAX_CODE_POINTS = 60;

/** Returns the name under which another app receives the file: one valid path segment, close to `fileName`. */
export function getExportName(fileName: string): string {
  const baseName = getBaseName(fileName);
  // expo-file-system leaves square brackets unescaped in a URI, which Android then rejects.
  const safeBaseName = baseName.replace(/[/\\:*?"<>|[\]\p{Cc}]/gu, '_').replace(/^\.+|^$/, '_');
  return [...safeBaseName].slice(0, EXPORT_BASE_NAME_MAX_CODE_POINTS).join('') + fileName.slice(baseName.length);
}
