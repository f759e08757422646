/**
 * On a phone, a screen keeps its layout while another covers it. In a browser the stack gives it
 * `display: none`, so its lists measure every row as 0, mount all of them and lose their position.
 */
export function preserveCoveredScreenLayout() {
  const styleElement = document.createElement('style');
  styleElement.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(styleElement);
}
