import AppText from '../../../components/AppText.jsx';
import { GRID_MAX_FONT_SCALE } from '../geometry.js';

/** One line of text inside a cell of fixed size. */
export default function GridText(textProps) {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE} {...textProps} />;
}
