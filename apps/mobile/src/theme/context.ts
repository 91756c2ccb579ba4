import { createContext, use } from 'react';
import { palettes, type Palette, type Scheme } from './palette';

export type WindowClass = 'phone' | 'wide' | 'desk';

export const SchemeContext = createContext<Scheme>('dark');
export const WindowClassContext = createContext<WindowClass>('phone');
export const ReducedMotionContext = createContext(false);

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[use(SchemeContext)];
}

/** Changes only when the window crosses a breakpoint. A desk window is also wide. */
export function useBreakpoints(): { wide: boolean; desk: boolean } {
  const windowClass = use(WindowClassContext);
  return { wide: windowClass !== 'phone', desk: windowClass === 'desk' };
}

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}
