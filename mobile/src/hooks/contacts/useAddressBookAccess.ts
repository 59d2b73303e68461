import { useEffect, useState } from 'react';

import type { AddressBookAccess } from '@/adapters/AddressBook';
import { useAdapters } from '@/context/AppContext';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { useShowError } from '@/hooks/app/useToast';

interface AddressBookPermission {
  /** Undefined until the system has answered. */
  access: AddressBookAccess | undefined;
  requestAccess: () => void;
}

/** Reads the access again when the app returns to the foreground, as it does from the system's settings. */
export function useAddressBookAccess(): AddressBookPermission {
  const { addressBook } = useAdapters();
  const showError = useShowError();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState<AddressBookAccess>();

  useEffect(() => {
    if (isForeground) {
      addressBook.getAccess().then(setAccess, showError);
    }
  }, [addressBook, isForeground, showError]);

  return { access, requestAccess: () => void addressBook.requestAccess().then(setAccess, showError) };
}
