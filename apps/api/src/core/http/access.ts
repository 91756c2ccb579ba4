import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Profile, Role } from '@vpr/shared/accounts';
import type { FastifyRequest } from 'fastify';

/** Who may call a route. Unmarked routes are for lifters: signed in, with a profile. */
export const Access = Reflector.createDecorator<'visitor' | 'account' | 'lifter' | 'judge'>();

export interface Lifter extends Profile {
  id: string;
  role: Role;
  isSample: boolean;
  weeklyGoal: number;
  createdAt: Date;
}

/** Someone signed in, who may not have set up a profile yet. */
export interface Account {
  id: string;
  email: string;
  sessionId: string;
  lifter: Lifter | null;
}

export interface SignedInRequest extends FastifyRequest {
  account?: Account;
}

const accountOf = (context: ExecutionContext): Account | undefined =>
  context.switchToHttp().getRequest<SignedInRequest>().account;

/** The `Lifter` who called a lifter's or judge's route, as the database had them just now. */
export const Caller = createParamDecorator((_, context) => accountOf(context)?.lifter);

export const CallerAccount = createParamDecorator((_, context) => accountOf(context));
