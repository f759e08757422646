import Notice from '../../../components/Notice.jsx';
import { FREE_TIER_UNIT_COUNT } from '../../../domain/units.js';
import { useUnitLimit } from '../hooks/useUnitLimit.js';

export default function UnitLimitNotice({ newUnitCount }) {
  const { unitCount, needsUpgrade } = useUnitLimit(newUnitCount);
  const message = `The free plan holds ${FREE_TIER_UNIT_COUNT} units, and this would make ${unitCount}. Leave some out, or upgrade in the next step.`;
  return <Notice tone="warning" message={needsUpgrade && message} />;
}
