import { createHmac, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Settings } from './settings';

/** Keyed signatures. The purpose is signed too, so one kind of token never passes as another. */
@Injectable()
export class Signer {
  constructor(private readonly settings: Settings) {}

  sign(purpose: string, value: string): string {
    return createHmac('sha256', this.settings.secret)
      .update(`${purpose}\n${value}`)
      .digest('base64url');
  }

  matches(purpose: string, value: string, signature: string): boolean {
    const expected = Buffer.from(this.sign(purpose, value));
    const given = Buffer.from(signature);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }
}
