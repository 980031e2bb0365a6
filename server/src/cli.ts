#!/usr/bin/env node
import { serve } from './commands/serve';
import { OperatorError } from './platform/operator-error';
import { readSettings } from './platform/settings';

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
