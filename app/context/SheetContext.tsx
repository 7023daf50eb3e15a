import {
  createContext,
  type ReactElement,
  type ReactNode,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';

interface SheetLayer {
  id: string;
  content: ReactElement;
  /** Called by Android's back button while this layer is on top. */
  onBack(): void;
}

type SheetStore = StoreApi<{ layers: SheetLayer[] }>;

const SheetContext = createContext<SheetStore | null>(null);

export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState<SheetStore>(() => createStore(() => ({ layers: [] as SheetLayer[] })));
  return <SheetContext value={store}>{children}</SheetContext>;
}

function useSheetStore(): SheetStore {
  return useRequiredContext(SheetContext, 'SheetContext');
}

/** The open sheets, bottom to top. */
export function useSheetLayers(): SheetLayer[] {
  return useStore(useSheetStore(), (state) => state.layers);
}

/** A portal, which React Native lacks: `OverlayHost` renders `content` while the caller is mounted. */
export function useSheetPortal(content: ReactElement, onBack: () => void): void {
  const store = useSheetStore();
  const id = useId();

  useLayoutEffect(() => {
    const layer = { id, content, onBack };
    store.setState(({ layers }) => ({
      layers: layers.some((other) => other.id === id)
        ? layers.map((other) => (other.id === id ? layer : other))
        : [...layers, layer],
    }));
  }, [store, id, content, onBack]);

  useLayoutEffect(() => {
    return () =>
      store.setState(({ layers }) => ({ layers: layers.filter((other) => other.id !== id) }));
  }, [store, id]);
}
