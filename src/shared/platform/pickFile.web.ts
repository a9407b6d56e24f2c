import type { FileKind, PickFile } from './types';

const ACCEPTED: Record<FileKind, string> = {
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
  picture: 'image/*',
};

export const pickFile: PickFile = async (kind, maxBytes) => {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED[kind];
  input.hidden = true;
  // Safari reports no choice for an input outside the document.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  if (file.size > maxBytes) return 'too_large';
  return { name: file.name, content: new Blob([await file.arrayBuffer()]) };
};
