import type { INestApplicationContext } from '@nestjs/common';

export interface CommandInput {
  args: string[];
  options: Record<string, string | undefined>;
}

/** A `vpr` command that works on the data, in this process or inside a running local server. */
export interface OperatorCommand {
  /** One or two words, such as "judge grant". */
  name: string;
  /** In commander's notation, such as "<handle>". */
  args?: string;
  description: string;
  options?: { flags: string; description: string; required?: boolean }[];
  /** Returns what to print. Throws a `Refusal` to fail with its message. */
  run(app: INestApplicationContext, input: CommandInput): Promise<string>;
}
