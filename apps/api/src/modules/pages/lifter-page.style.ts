export const LIFTER_PAGE_STYLE = `
.bio { margin-top: 12px; white-space: pre-line; }
.cards { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.strength, .lifts { grid-column: 1 / -1; }
.strength, .lifts li { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.strength .overline { color: var(--accent); }
.figure { font-size: 1.5rem; font-weight: 800; font-variant-numeric: tabular-nums; }
.figure small { color: var(--faint); font-size: 0.8125rem; font-weight: 700; white-space: nowrap; }
.score { font-size: 3.5rem; line-height: 1.1; letter-spacing: -0.025em; }
.tier { display: grid; justify-items: center; gap: 4px; padding: 4px 12px; color: var(--on-dark); font-size: 1.0625rem; }
@media (prefers-color-scheme: light) { .tier { color: var(--on-light); } }
.lifts { padding-block: 4px; list-style: none; }
.lifts li { padding-block: 12px; }
.lifts li + li { border-top: 1px solid var(--line); }
.links { display: grid; gap: 8px; }
`;
