import { noop } from 'es-toolkit';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pinned, Unpinned } from './Text';

/** Long enough for a keyboard to rise or a footer to grow, either of which can cover the part again. */
const SETTLING_MS = 800;

type Part = RefObject<View | null>;

const RevealContext = createContext<(part: Part) => void>(noop);

/** A ref for a part that scrolls into view whenever `reason` is set or changes. */
export function useKeptInView(reason: string | boolean | null | undefined): Part {
  const reveal = use(RevealContext);
  const part = useRef<View>(null);
  useEffect(() => {
    if (reason) reveal(part);
  }, [reveal, reason]);
  return part;
}

interface Props {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  tabIndex?: 0;
}

export function ScrollArea({ children, contentStyle, tabIndex }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const inView = useRef({ top: 0, height: 0 });
  const wanted = useRef<{ part: Part; at: number; isWaiting: boolean }>(null);

  const scrollToWanted = useCallback((): void => {
    if (!content.current || !wanted.current || inView.current.height === 0) return;
    if (!wanted.current.isWaiting && Date.now() - wanted.current.at > SETTLING_MS) return;
    wanted.current.isWaiting = false;
    wanted.current.part.current?.measureLayout(content.current, (_left, top, _width, height) => {
      // Of a part too tall to fit, the end is shown, since that is where its error stands.
      const y = Math.max(Math.min(inView.current.top, top - 8), top + height + 8 - inView.current.height);
      if (y !== inView.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  // Of several that ask at once, the first is the highest on the screen.
  const reveal = useCallback(
    (part: Part): void => {
      if (wanted.current?.isWaiting) return;
      wanted.current = { part, at: Date.now(), isWaiting: true };
      requestAnimationFrame(scrollToWanted);
    },
    [scrollToWanted],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={tabIndex}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        inView.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        inView.current.height = nativeEvent.layout.height;
        scrollToWanted();
      }}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>
          <Unpinned>{children}</Unpinned>
        </RevealContext>
      </View>
    </ScrollView>
  );
}

/** For a modal, which does not scroll with the screen that opened it. */
export function OutsideScrollArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <RevealContext value={noop}>
      <Pinned>{children}</Pinned>
    </RevealContext>
  );
}
