import type { ReactNode } from 'react';
import { usePalette, useScheme } from './context';
import { motion } from './scale';

/** The page's own colours, and press, hover and focus feedback, which cost no script this way. */
export function SystemChrome(): ReactNode {
  const scheme = useScheme();
  const colors = usePalette();

  const css = `
    :root { color-scheme: ${scheme}; background: ${colors.page}; -webkit-font-smoothing: antialiased; }
    * { scrollbar-width: thin; scrollbar-color: ${colors.lineStrong} transparent; }
    ::selection { background: ${colors.accent}; color: ${colors.ink}; }
    :where(:focus-visible) { outline: 2px solid ${colors.accent}; outline-offset: 2px; }
    input, textarea { caret-color: ${colors.accent}; }
    [role='dialog']:focus-visible, [role='dialog'] > :focus-visible { outline: none; }

    [data-feedback] {
      cursor: pointer;
      user-select: none;
      -webkit-user-select: none;
      touch-action: manipulation;
      transition: scale ${motion.press}ms ease-out, box-shadow ${motion.press}ms ease-out;
    }
    [data-feedback='none'] { cursor: default; }
    [data-feedback='highlight']:focus-visible { outline-offset: -2px; }
    @media (hover: hover) {
      [data-feedback='shrink']:hover, [data-feedback='highlight']:hover {
        box-shadow: inset 0 0 0 100vmax #8080801F;
      }
      [data-feedback='fade']:hover { opacity: 0.85; }
    }
    [data-feedback='shrink']:active { scale: 0.97; }
    [data-feedback='highlight']:active { box-shadow: inset 0 0 0 100vmax #80808038; }
    [data-feedback='fade']:active { opacity: 0.6; }

    [data-glide] { transition: ${motion.change}ms ease-out; transition-property: transform, left, width, background-color; }
    [data-rise] { animation: rise ${motion.change}ms ease-out; }
    @keyframes rise { from { translate: 0 16px; } }

    @media (prefers-reduced-motion: reduce) {
      [data-rise] { animation: none; }
      [data-feedback], [data-glide] { transition: none; }
      [data-feedback='shrink']:active { scale: none; opacity: 0.7; }
    }
  `;

  return (
    <>
      <meta name="theme-color" content={colors.page} />
      <style>{css}</style>
    </>
  );
}
