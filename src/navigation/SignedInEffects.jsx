import { useRevenueOnShake } from '../features/revenue/hooks/useRevenueOnShake.js';
import { useLogo } from '../hooks/useLogo.js';

/** Runs the hooks that must be active on every signed-in screen. */
export default function SignedInEffects() {
  useRevenueOnShake();
  // Downloads a new logo now, so that a confirmation has it offline.
  useLogo();
  return null;
}
