import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';

interface OlderMessages {
  loadOlderMessages: () => void;
  hasFailed: boolean;
}

export function useOlderMessages(conversationId: string, hasOlderMessages: boolean): OlderMessages {
  const { timelines } = useSession();
  const { mutate, isPending, isError } = useMutation({ mutationFn: () => timelines.loadOlderMessages(conversationId) });
  return {
    loadOlderMessages() {
      if (hasOlderMessages && !isPending) {
        mutate();
      }
    },
    hasFailed: isError,
  };
}
