/** Opens the file chooser, which requires a recent user gesture. Resolves to null if the user cancels. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    document.body.append(input);
    input.click();
  });
}
