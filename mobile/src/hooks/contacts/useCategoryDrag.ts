import { useState } from 'react';

import { useAdapters } from '@/context/AppContext';

interface Drag {
  fromIndex: number;
  toIndex: number;
}

interface CategoryDrag {
  drag: Drag | undefined;
  updateDrag: (drag: Drag) => void;
  endDrag: () => void;
}

/** The drag in progress. Each change of its target index plays a haptic. */
export function useCategoryDrag(): CategoryDrag {
  const { playHaptic } = useAdapters();
  const [drag, setDrag] = useState<Drag>();

  function updateDrag(updatedDrag: Drag): void {
    if (updatedDrag.toIndex !== drag?.toIndex) {
      playHaptic();
      setDrag(updatedDrag);
    }
  }
  return { drag, updateDrag, endDrag: () => setDrag(undefined) };
}
