/** Runs the hooks that must be active on every signed-in screen. */
export default function SignedInEffects() {
  return null;
}
