import { FONT_FACES } from './fonts';

/** The palette and type of LOOK.md, for the pages that the server draws. */
export const BASE_STYLE = `${FONT_FACES}
:root {
  color-scheme: dark light;
  --page: #000; --card: #0f0f13; --control: #1e1e24; --line: #22222a;
  --text: #f5f5f7; --muted: #b4b4be; --faint: #9b9ba6; --accent: #d2f34b; --ink: #12180a;
}
@media (prefers-color-scheme: light) {
  :root {
    --page: #f4f4f6; --card: #fff; --control: #e9e9ee; --line: #e0e0e7;
    --text: #111114; --muted: #50505a; --faint: #62626d; --accent: #4c6608; --ink: #fff;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 560px; margin: auto; padding: 12px 16px 48px;
  background: var(--page); color: var(--text);
  font: 500 0.9375rem/1.4 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere; -webkit-font-smoothing: antialiased;
}
main { display: grid; gap: 16px; margin-top: 20px; }
h1 { font-size: 2rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.25rem; font-weight: 700; }
a { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
svg { flex: none; }
.brand { display: inline-flex; align-items: center; gap: 10px; min-height: 44px; text-decoration: none; }
.brand b { color: var(--text); font-weight: 800; }
.card { padding: 16px; border-radius: 14px; background: var(--card); }
.muted { color: var(--muted); }
.small { font-size: 0.8125rem; }
.overline {
  color: var(--faint); font-size: 0.6875rem; font-weight: 700;
  letter-spacing: 0.07em; text-transform: uppercase;
}
.button {
  display: grid; place-items: center; min-height: 48px; padding: 8px 16px;
  border: 0; border-radius: 10px; background: var(--accent); color: var(--ink);
  font: inherit; font-weight: 700; text-decoration: none; cursor: pointer;
}
.button.quiet { background: var(--control); color: var(--text); }
.button:active { opacity: 0.8; }
`;
