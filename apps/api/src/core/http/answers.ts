import { applyDecorators, HttpCode } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { refusalSchema } from '@vpr/shared/core';
import type { z } from 'zod';

/** Sets a route's status and documents its answer. With no schema, the answer is an empty 204. */
export function Answers(schema?: z.ZodType, status: number = schema ? 200 : 204): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
    ApiResponse({ status: '4XX', standardSchema: refusalSchema }),
  );
}
