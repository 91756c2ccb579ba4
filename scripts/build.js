import { build } from './lib/steps.js';

await build();
