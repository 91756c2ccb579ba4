#!/usr/bin/env node
import { runProgram } from './cli/program';

process.setSourceMapsEnabled(true);
await runProgram(process.argv);
