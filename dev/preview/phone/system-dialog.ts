/** Stands where the phone's own prompts and Settings would appear. */
export function askInDialog(question: string, choices: string[]): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: question });
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(
    Object.assign(document.createElement('p'), { textContent: question }),
    ...choices.map((value) =>
      Object.assign(document.createElement('button'), { value, textContent: value }),
    ),
  );
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
