// The hue and glyph of each collection. Glyphs are SVG paths on a 24 by 24 grid.

const GLYPHS = {
  wine: {
    outline: 'M8 2.5h8l1 6a5 5.5 0 0 1-10 0zM12 14v7.5M8.5 21.5h7',
    liquid: 'M7.1 8h9.8l.1.5a5 5.5 0 0 1-10 0z',
  },
  beer: {
    outline:
      'M5.5 8.5V20A1.5 1.5 0 0 0 7 21.5h7.5A1.5 1.5 0 0 0 16 20V8.5M16 11h2a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2h-2M9 12.5v5M12.5 12.5v5M6 8.5a2.2 2.2 0 1 1 1.5-4 3.4 3.4 0 0 1 6.3 0 2.3 2.3 0 1 1 1.7 4z',
    liquid: 'M5.5 8.5H16V20a1.5 1.5 0 0 1-1.5 1.5H7A1.5 1.5 0 0 1 5.5 20z',
  },
  coffee: {
    outline:
      'M4 9.5h13V13a5.5 5.5 0 0 1-5.5 5.5h-2A5.5 5.5 0 0 1 4 13zM17 10.5h1.5a2.5 2.5 0 0 1 0 5h-2M3.5 21.5h14M8.5 3c-1 1.2 1 2.3 0 3.5M12.5 3c-1 1.2 1 2.3 0 3.5',
    liquid: 'M4 9.5h13V13a5.5 5.5 0 0 1-5.5 5.5h-2A5.5 5.5 0 0 1 4 13z',
  },
  tea: {
    outline: 'M6.5 17.5C2.5 9.5 9 3.5 20 4c.5 11-5.5 17.5-13.5 13.5zM3.5 20.5 14.5 9.5',
    liquid: 'M6.5 17.5C2.5 9.5 9 3.5 20 4c.5 11-5.5 17.5-13.5 13.5z',
  },
  cocktails: {
    outline: 'M3.5 5.5h17L12 14.5zM12 14.5v7M8 21.5h8M12.5 9.5 17 2.5',
    liquid: 'M6 8h12l-6 6.5z',
  },
  whisky: {
    outline:
      'M4.5 4.5h15L18.2 19a1.6 1.6 0 0 1-1.6 1.5H7.4A1.6 1.6 0 0 1 5.8 19zM5.7 17.5h12.6M9.3 10.2l4.2-1.2 1.2 4.2-4.2 1.2z',
    liquid: 'M5.2 11.5h13.6l-.5 6H5.7z',
  },
  spirits: {
    outline:
      'M10 2.5h4V7c0 1.5 3 2 3 4.5V20a1.5 1.5 0 0 1-1.5 1.5h-7A1.5 1.5 0 0 1 7 20v-8.5C7 9 10 8.5 10 7zM10 5h4M7 13h10M7 18h10',
    liquid: 'M7 13h10v5H7z',
  },
  other: {
    outline:
      'M6 7h12l-1.3 13.1a1.5 1.5 0 0 1-1.5 1.4H8.8a1.5 1.5 0 0 1-1.5-1.4zM11.5 16l2-12.5 4-1',
    liquid: 'M6.5 11.5h11l-.9 10H7.4z',
  },
  custom: {
    outline: 'M12 2.5c3.5 4.5 7 8 7 12a7 7 0 0 1-14 0c0-4 3.5-7.5 7-12zM8.5 15a3.5 3.5 0 0 0 3 3',
    liquid: 'M12 2.5c3.5 4.5 7 8 7 12a7 7 0 0 1-14 0c0-4 3.5-7.5 7-12z',
  },
};

function getStyleName(collectionId) {
  if (collectionId === null) return 'other';
  return Object.hasOwn(GLYPHS, collectionId) ? collectionId : 'custom';
}

export function getCollectionGlyph(collectionId) {
  return GLYPHS[getStyleName(collectionId)];
}

export function getCollectionColor(colors, collectionId) {
  return colors.collections[getStyleName(collectionId)];
}
