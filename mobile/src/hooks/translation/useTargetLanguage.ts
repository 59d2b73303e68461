import { normalizeLanguageTag } from '@tern/protocol';

import { useAccount } from '@/hooks/account/useAccount';
import { useCapabilities } from '@/hooks/app/useCapabilities';

/** The language that the user reads translations in. Undefined if the server has no translator. */
export function useTargetLanguage(): string | undefined {
  const { data: account } = useAccount();
  return useCapabilities()?.translation && account ? normalizeLanguageTag(account.preferredLanguage) : undefined;
}
