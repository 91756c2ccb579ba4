import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Access, type SignedInRequest } from '../../core/http/access';
import { Refusal } from '../../core/refusal';
import { SessionsService } from './sessions.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access =
      this.reflector.getAllAndOverride(Access, [context.getHandler(), context.getClass()]) ??
      'lifter';
    if (access === 'visitor') return true;

    const request = context.switchToHttp().getRequest<SignedInRequest>();
    request.account = await this.sessions.identify(request.headers.authorization);
    if (access === 'account') return true;

    const { lifter } = request.account;
    if (!lifter) throw new Refusal(403, 'profile_needed', 'Set up your profile first.');
    if (access === 'judge' && lifter.role !== 'judge') {
      throw new Refusal(403, 'judges_only', 'Only judges can do this.');
    }
    return true;
  }
}
