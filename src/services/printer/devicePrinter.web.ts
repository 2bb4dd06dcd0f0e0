import type { Printer } from './printer';

/** On the web expo-print ignores its HTML and prints the app, so this prints from a frame. */
export const devicePrinter: Printer = {
  action: 'print',
  async printDocument({ name, html }) {
    const frame = document.createElement('iframe');
    frame.title = name;
    frame.inert = true;
    // Some browsers print a blank page for a frame with `display: none`.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });

    const frameWindow = frame.contentWindow;
    if (!frameWindow) throw new Error('The print frame has no contentWindow');
    frameWindow.addEventListener('afterprint', () => frame.remove());
    frameWindow.print();
  },
};
