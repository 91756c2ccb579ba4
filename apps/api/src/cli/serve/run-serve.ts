import { Sweeps } from '../../core/sweeps';
import { listen, untilStopped, type Address } from '../listen';
import { withProductionApp } from './production-app';

export function runServe(address: Address): Promise<void> {
  return withProductionApp(async (app) => {
    console.log(`Listening on ${await listen(app, address)}`);
    app.get(Sweeps).start();
    await untilStopped();
  });
}
