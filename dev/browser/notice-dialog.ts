interface NoticeOptions {
  title: string;
  message: string;
  /** Without a label the notice has no button, and its caller closes it. */
  closeLabel?: string;
}

function createTextElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

/** Shows a modal message about the browser, outside the app's own component tree. */
export function showNotice({ title, message, closeLabel }: NoticeOptions): HTMLDialogElement {
  const dialog = Object.assign(document.createElement('dialog'), { className: 'notice', ariaLabel: title });
  dialog.append(createTextElement('h1', title), createTextElement('p', message));
  if (closeLabel) {
    const button = createTextElement('button', closeLabel);
    button.addEventListener('click', () => dialog.close());
    dialog.append(button);
  }
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}
