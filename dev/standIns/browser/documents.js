// The document picker as the browser's file chooser, and the share sheet as a download.

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickDocument() {
  const file = await chooseFile();
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release() {},
  };
}

async function shareDocument({ name, mimeType }, writeContent) {
  const chunks = [];
  await writeContent((bytes) => chunks.push(new Blob([bytes])));
  const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const documents = { pickDocument, shareDocument };
