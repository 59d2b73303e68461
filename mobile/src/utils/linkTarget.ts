import { truncateGraphemes } from '@tern/protocol';

const MAX_PATH_LENGTH = 200;
const WEB_URL = /^(https?:\/\/)(?:[^/?#\\]*@)?([^/?#\\]*)(.*)$/i;
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}]/gu;

function sanitizeUrl(url: string): string {
  return url.replace(WEB_URL, '$1$2$3').replace(INVISIBLE_CHARACTERS, encodeURIComponent);
}

/** Whether `label` already shows where `url` leads. */
export function isTargetVisible(url: string, label: string): boolean {
  return [label, `https://${label}`].includes(sanitizeUrl(url));
}

/** Shows the whole host, without a `user@` prefix or direction override that could disguise it. */
export function formatLinkTarget(url: string): string {
  const target = sanitizeUrl(url);
  const [, scheme = '', host = '', path = target] = WEB_URL.exec(target) ?? [];
  const shownPath = truncateGraphemes(path, MAX_PATH_LENGTH);
  return `${scheme}${host}${shownPath}${shownPath === path ? '' : '…'}`;
}
