// Photos and text that the journeys give to the real server.
import { renderLabelImage } from '@aftersip/server/test/support/labelImages';
import { renderMenuImage } from '@aftersip/server/test/support/menuImages';

export const MENU_TEXT = [
  'Beer',
  'Valley Pilsner 5.50',
  'Midnight Oat Stout 6.50',
  'Wine',
  'Pinot Noir 8.00',
].join('\n');

export function renderLabelPhoto() {
  const lines = [
    { text: 'Bodegas Mirasierra', fontSize: 40 },
    { text: 'Monte Claro', fontSize: 90 },
    { text: 'Rioja', fontSize: 44 },
    { text: '13.5% vol', fontSize: 30 },
  ];
  return renderLabelImage({ lines });
}

function renderSections(namesByHeading) {
  const sections = Object.entries(namesByHeading).map(([heading, names]) => ({
    heading,
    items: names.map((name) => ({ name, price: 6.5 })),
  }));
  return renderMenuImage({ sections });
}

export function renderDrinksMenuPhoto() {
  return renderSections({
    Beer: ['Valley Pilsner', 'Midnight Oat Stout', 'Hop Garden IPA'],
    Wine: ['Pinot Noir', 'Sauvignon Blanc'],
  });
}

export function renderFoodMenuPhoto() {
  return renderSections({ Mains: ['Beer Can Chicken', 'Fish and Chips', 'Mushroom Risotto'] });
}
