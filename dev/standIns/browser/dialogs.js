// The alert dialog as an HTML dialog: React Native's Alert does nothing in a browser.

function createElement(tagName, { style = '', ...properties }, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

export function showDialog({ title, message, buttons }) {
  const buttonStyle = 'min-height: 44px; border: 0; border-radius: 10px; font: inherit';
  const form = createElement('form', { method: 'dialog', style: 'display: grid; gap: 8px' }, [
    createElement('strong', { textContent: title }),
    createElement('p', { textContent: message, style: 'margin: 0 0 8px' }),
    ...buttons.map(({ id, text }) =>
      createElement('button', { value: id, textContent: text, style: buttonStyle }),
    ),
  ]);
  const dialogStyle = 'width: 240px; border: 0; border-radius: 20px; font: 15px system-ui';
  const dialog = createElement(
    'dialog',
    { role: 'alertdialog', ariaLabel: title, style: dialogStyle },
    [form],
  );

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
}
