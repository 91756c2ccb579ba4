/** Seeded chance (the Park–Miller generator), so that every first start shows the same boards. */
export class Dice {
  private state = 20_270_106;

  /** Above 0 and below 1. */
  share(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.share();
  }

  normal([mean, deviation]: readonly [number, number]): number {
    const radius = Math.sqrt(-2 * Math.log(this.share()));
    return mean + deviation * radius * Math.cos(2 * Math.PI * this.share());
  }

  weighted(weights: Record<string, number>): string {
    const entries = Object.entries(weights);
    let left = this.share() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return entries.find(([, weight]) => (left -= weight) <= 0)![0];
  }
}
