import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import type { z } from 'zod';
import { Refusal } from '../refusal';

const namingTheField: z.core.$ZodErrorMap = ({ path = [], input }) =>
  `${path.join('.') || 'The request'} is ${input === undefined ? 'missing' : 'not valid'}.`;

/** Parses input, or refuses it with the first problem and the field that has it. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: namingTheField });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  throw new Refusal(400, 'invalid', issue?.message ?? 'The request is not valid.', field);
}

/** Applies the zod schema given to `@Body`, `@Query` or `@Param`. */
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    return schema ? parseInput(schema as z.ZodType, value) : value;
  }
}
