const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog for `html`, from which the user can save a PDF. */
export async function shareHtmlAsPdf(html: string, fileName: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, title: fileName, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  // A frame with `display: none` has no layout to print.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
