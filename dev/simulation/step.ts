import type { TestPhone } from '../testing/TestPhone';
import type { Ledger } from './Ledger';
import type { SeededRandom } from './SeededRandom';

export interface StepContext {
  phone: TestPhone;
  random: SeededRandom;
  ledger: Ledger;
}

/** One action of a user, or one fault. An action does nothing where the screens would not offer it. */
export type Step = (context: StepContext) => Promise<void>;
