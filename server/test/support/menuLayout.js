// Typesets the sections of a menu as SVG elements.

const MARGIN = 70;
const GUTTER = 70;
const NAME_WIDTH_IN_EMS = 22;
const PRICE_CELL_WIDTH_IN_EMS = 5;
const HEADING_SCALE = 1.4;
const DESCRIPTION_SCALE = 0.75;
const LINE_SPACING = 1.35;
const LARGE_SERVING_SURCHARGE = 2;

const escapeXml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function formatPrice(price, priceFormat) {
  if (typeof price === 'string') return price;
  return {
    decimal: price.toFixed(2),
    dollar: `$${price.toFixed(2)}`,
    pound: `£${price.toFixed(2)}`,
    euro: `${price.toFixed(2).replace('.', ',')} €`,
    short: String(price),
  }[priceFormat];
}

// A row is `{ text, priceCells?, scale?, isBold?, spaceAbove? }`, with lengths in ems.
function buildItemRows({ name, description, price }, layout) {
  const text = layout.isUpperCase ? name.toUpperCase() : name;
  const nameRow = { text, isBold: layout.isBold, spaceAbove: 0.45 };
  const descriptionRows = description ? [{ text: description, scale: DESCRIPTION_SCALE }] : [];
  if (price === undefined) return [nameRow, ...descriptionRows];

  const priceText = formatPrice(price, layout.priceFormat);
  switch (layout.pricePosition) {
    case 'below':
      return [nameRow, ...descriptionRows, { text: priceText }];
    case 'left':
      return [{ ...nameRow, text: `${priceText}   ${text}` }, ...descriptionRows];
    case 'inline':
      return [{ ...nameRow, text: `${text}  ${priceText}` }, ...descriptionRows];
    case 'leaders':
      return [{ ...nameRow, text: `${text.padEnd(34, '.')} ${priceText}` }, ...descriptionRows];
    case 'grid': {
      const largePriceText = formatPrice(price + LARGE_SERVING_SURCHARGE, layout.priceFormat);
      return [{ ...nameRow, priceCells: [priceText, largePriceText] }, ...descriptionRows];
    }
    default:
      return [{ ...nameRow, priceCells: [priceText] }, ...descriptionRows];
  }
}

function buildSectionRows({ heading, items }, layout) {
  return [
    ...(heading ? [{ text: heading, scale: HEADING_SCALE, isBold: true, spaceAbove: 1.2 }] : []),
    ...(layout.pricePosition === 'grid' ? [{ text: '', priceCells: ['Small', 'Large'] }] : []),
    ...items.flatMap((item) => buildItemRows(item, layout)),
  ];
}

function typesetRows(rows, { left, top, width, fontSize, isCentered }) {
  const elements = [];
  let baseline = top;
  for (const { text, priceCells = [], scale = 1, isBold = false, spaceAbove = 0 } of rows) {
    baseline += (spaceAbove + scale * LINE_SPACING) * fontSize;
    const font = `font-size="${scale * fontSize}" font-weight="${isBold ? 'bold' : 'normal'}"`;
    const addText = (content, x, anchor) =>
      elements.push(
        `<text x="${x}" y="${baseline}" text-anchor="${anchor}" ${font}>${escapeXml(content)}</text>`,
      );
    if (isCentered) addText(text, left + width / 2, 'middle');
    else addText(text, left, 'start');
    priceCells.toReversed().forEach((cell, index) => {
      addText(cell, left + width - index * PRICE_CELL_WIDTH_IN_EMS * fontSize, 'end');
    });
  }
  return { elements, bottom: baseline };
}

/** Returns `{ elements, width, height }`. Sections are assigned to the columns in rotation. */
function typesetMenu({ sections, title, footer, ...layout }) {
  const { columnCount, fontSize } = layout;
  const columnWidth =
    (NAME_WIDTH_IN_EMS + (layout.pricePosition === 'grid' ? 2 : 1) * PRICE_CELL_WIDTH_IN_EMS) *
    fontSize;
  const contentWidth = columnCount * columnWidth + (columnCount - 1) * GUTTER;
  const pageFrame = { left: MARGIN, width: contentWidth, fontSize, isCentered: true };

  const titleRows = title ? [{ text: title, scale: 2, isBold: true }] : [];
  const titleBlock = typesetRows(titleRows, { ...pageFrame, top: MARGIN });
  const columnBlocks = Array.from({ length: columnCount }, (_, columnIndex) => {
    const rows = sections
      .filter((_section, index) => index % columnCount === columnIndex)
      .flatMap((section) => buildSectionRows(section, layout));
    const left = MARGIN + columnIndex * (columnWidth + GUTTER);
    return typesetRows(rows, { ...layout, left, top: titleBlock.bottom, width: columnWidth });
  });
  const footerRows = footer ? [{ text: footer, scale: DESCRIPTION_SCALE, spaceAbove: 2 }] : [];
  const footerTop = Math.max(...columnBlocks.map((block) => block.bottom));
  const footerBlock = typesetRows(footerRows, { ...pageFrame, top: footerTop });

  return {
    elements: [titleBlock, ...columnBlocks, footerBlock].flatMap((block) => block.elements),
    width: Math.ceil(contentWidth + 2 * MARGIN),
    height: Math.ceil(footerBlock.bottom + MARGIN),
  };
}

module.exports = { typesetMenu };
