/** Opens the browser's file chooser. Resolves to null if the user cancels. */
export function chooseFile(acceptedTypes = ''): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
