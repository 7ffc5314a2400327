// On a phone, a screen under another keeps its layout. In a browser the navigator collapses it,
// which makes its list measure every row as zero and lose its scroll position.

export function preserveCoveredScreenLayout() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`);
  document.adoptedStyleSheets.push(styleSheet);
}
