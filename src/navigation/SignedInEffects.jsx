import { useRevenueOnShake } from '../features/revenue/hooks/useRevenueOnShake.js';

/** Runs the hooks that must be active on every signed-in screen. */
export default function SignedInEffects() {
  useRevenueOnShake();
  return null;
}
