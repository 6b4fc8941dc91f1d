import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';

interface Slot {
  content: ReactNode;
  countOverlay: (change: 1 | -1) => void;
}

const SlotContext = createContext<Slot>({ content: null, countOverlay() {} });

/**
 * Keeps `content` above all its children. An overlay is a native window that nothing outside it
 * can cover, so the content moves into one while it is open.
 */
export function Topmost({
  content,
  children,
}: {
  content: ReactNode;
  children: ReactNode;
}): ReactElement {
  const [overlays, countOverlay] = useReducer((open: number, change: number) => open + change, 0);
  const slot = useMemo(() => ({ content, countOverlay }), [content]);
  return (
    <SlotContext value={slot}>
      {children}
      {overlays === 0 && content}
    </SlotContext>
  );
}

export function TopmostInOverlay(): ReactNode {
  const { content, countOverlay } = useContext(SlotContext);
  useLayoutEffect(() => {
    countOverlay(1);
    return () => countOverlay(-1);
  }, [countOverlay]);
  return content;
}
