import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import {
  ReducedMotionContext,
  SchemeContext,
  WindowClassContext,
  type WindowClass,
} from './context';
import { breakpoints } from './scale';
import { SystemChrome } from './system-chrome';

/** Listens to the system once, so that no text or row needs a subscription of its own. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const { width } = useWindowDimensions();
  const reducedMotion = useSystemReducedMotion();

  return (
    <SchemeContext value={scheme}>
      <WindowClassContext value={classifyWindow(width)}>
        <ReducedMotionContext value={reducedMotion}>
          <SystemChrome />
          {children}
        </ReducedMotionContext>
      </WindowClassContext>
    </SchemeContext>
  );
}

/** Keeps its children dark in either scheme, for whatever lies over a camera or a video. */
export function AlwaysDark({ children }: { children: ReactNode }): ReactNode {
  return <SchemeContext value="dark">{children}</SchemeContext>;
}

function classifyWindow(width: number): WindowClass {
  if (width >= breakpoints.desk) return 'desk';
  return width >= breakpoints.wide ? 'wide' : 'phone';
}

function useSystemReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}
