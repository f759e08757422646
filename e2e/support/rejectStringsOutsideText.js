/**
 * Runs in the page, before the bundle. Throws on a string outside a Text, which is an error on a
 * phone but renders in a browser. react-native-web gives each outermost Text a `dir` attribute.
 */
export function rejectStringsOutsideText() {
  new MutationObserver((mutations) => {
    for (const addedNode of mutations.flatMap(({ addedNodes }) => [...addedNodes])) {
      const iterator = document.createNodeIterator(addedNode, NodeFilter.SHOW_TEXT);
      for (let node = iterator.nextNode(); node; node = iterator.nextNode()) {
        if (node.parentElement?.matches('[class^="css-"]:not([dir], [dir] *)')) {
          throw new Error(`The string "${node.data}" is outside a Text.`);
        }
      }
    }
  }).observe(document, { childList: true, subtree: true });
}
